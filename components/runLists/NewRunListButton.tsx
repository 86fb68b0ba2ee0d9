import { useState, type ReactNode } from "react";

import { NewRunListSheet } from "@/components/runLists/NewRunListSheet";
import { Button } from "@/components/ui/Button";

export function NewRunListButton(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="New list"
        icon="add"
        fill
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NewRunListSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

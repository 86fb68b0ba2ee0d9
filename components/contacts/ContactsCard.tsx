import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ContactSheet } from "@/components/contacts/ContactSheet";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { MAX_CONTACTS_PER_ASSIGNMENT } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";
import { usePhoneCall } from "@/hooks/usePhoneCall";
import type { Contact } from "@/lib/api/types";
import { describeContact } from "@/lib/assignments/contacts";
import { canEditNotes } from "@/lib/rules/statusRules";
import { listCurrentRecords } from "@/lib/store/pending/childRecords";

interface ContactRowProps {
  contact: Contact;
  onEdit?(): void;
}

function ContactRow({ contact, onEdit }: ContactRowProps): ReactNode {
  const callNumber = usePhoneCall();
  const { hasLargeText, hasCompactWidth } = useLayout();
  const isStacked = hasLargeText || hasCompactWidth;
  return (
    <Row gap={0} wrap={isStacked}>
      <Column style={isStacked ? styles.fullLine : styles.sharedLine}>
        <ListRow
          title={contact.name}
          subtitle={`${describeContact(contact)}\n${contact.note}`.trim()}
          onPress={onEdit}
        />
      </Column>
      <Column
        fill={isStacked}
        style={[styles.call, isStacked && styles.stackedCall]}
      >
        <Button
          label="Call"
          accessibilityLabel={`Call ${contact.name}`}
          icon="call"
          variant="secondary"
          size="small"
          onPress={() => callNumber(contact.phone)}
        />
      </Column>
    </Row>
  );
}

export function ContactsCard({ assignment }: AssignmentProps): ReactNode {
  const [sheet, setSheet] = useState<{ contact?: Contact } | null>(null);
  const contacts = listCurrentRecords(assignment.assignment_contacts);
  const canEdit = canEditNotes(assignment);
  const isEmpty = contacts.length === 0;
  return (
    <>
      {(canEdit || !isEmpty) && (
        <ListCard title={isEmpty ? undefined : "Contacts"}>
          {contacts.map((contact) => (
            <ContactRow
              key={contact.id}
              contact={contact}
              onEdit={canEdit ? () => setSheet({ contact }) : undefined}
            />
          ))}
          {canEdit && contacts.length < MAX_CONTACTS_PER_ASSIGNMENT && (
            <ListRow
              title="Add a contact"
              subtitle={
                isEmpty ? "Co-borrower, employer or reference" : undefined
              }
              leading={<IconTile icon="person-add" />}
              onPress={() => setSheet({})}
            />
          )}
        </ListCard>
      )}
      {sheet && (
        <ContactSheet
          assignment={assignment}
          contact={sheet.contact}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sharedLine: { flex: 1 },
  fullLine: { width: "100%" },
  call: { paddingRight: SPACING.card },
  stackedCall: { paddingLeft: SPACING.card, paddingBottom: SPACING.gap },
});

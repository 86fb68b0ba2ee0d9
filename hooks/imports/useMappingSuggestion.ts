import { keepPreviousData, useQuery } from "@tanstack/react-query";
import isEqual from "fast-deep-equal";
import { useEffect, useRef } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useDebounce } from "use-debounce";

import { useSession } from "@/context/SessionContext";
import {
  getSheet,
  getSuggestedMapping,
  type MappingValues,
} from "@/lib/imports/columnMapping";
import { fetchStagedFile, type StagedFile } from "@/lib/imports/importRequests";

const CLIENT_NAME_DEBOUNCE_MS = 300;

/**
 * Applies the suggestion for the chosen sheet and client to `form`, except to a value that
 * the manager has changed. Returns whether the columns are mapped as they were last time.
 */
export function useMappingSuggestion(
  file: StagedFile,
  { control, getValues, setValue }: UseFormReturn<MappingValues>,
): boolean {
  const { api } = useSession();
  const [sheetIndex, typedClientName, columnFields] = useWatch({
    control,
    name: ["sheet_index", "client_name", "column_fields"],
  });
  const [clientName] = useDebounce(
    typedClientName.trim(),
    CLIENT_NAME_DEBOUNCE_MS,
  );
  const { data: clientFile = file } = useQuery({
    queryKey: ["imports", file.id, "client", clientName],
    queryFn: () =>
      clientName ? fetchStagedFile(api, file.id, clientName) : file,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const previousSuggestionRef = useRef(getSuggestedMapping(file, sheetIndex));
  useEffect(() => {
    const previousSuggestion = previousSuggestionRef.current;
    const suggestion = getSuggestedMapping(clientFile, sheetIndex);
    previousSuggestionRef.current = suggestion;
    const values = getValues();
    if (
      sheetIndex !== previousSuggestion.sheet_index ||
      isEqual(values.column_fields, previousSuggestion.column_fields)
    ) {
      setValue("column_fields", suggestion.column_fields, {
        shouldValidate: true,
      });
    }
    if (values.default_asset_type === previousSuggestion.default_asset_type) {
      setValue("default_asset_type", suggestion.default_asset_type);
    }
  }, [clientFile, getValues, setValue, sheetIndex]);

  const { is_remembered, column_fields } = getSheet(
    clientFile,
    sheetIndex,
  ).suggestion;
  return is_remembered && isEqual(column_fields, columnFields);
}

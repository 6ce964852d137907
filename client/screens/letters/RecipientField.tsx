import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import type { z } from "zod/v3";
import { HEAD_TITLE, type letterInput } from "@shared/schemas/letter";
import { ChipGroup } from "@/components/Chip";
import { InlineMessage } from "@/components/InlineMessage";
import { Skeleton } from "@/components/Loading";
import { PickerChip } from "@/components/PickerChip";
import { QueryView } from "@/components/QueryView";
import { FieldFrame } from "@/components/TextField";
import { useOfficers } from "@/queries/officers";
import { TOUCH } from "@/theme";

const RECIPIENTS = [
  { value: "head", label: HEAD_TITLE },
  { value: "office", label: "An office" },
] as const;

interface Props {
  control: Control<z.input<typeof letterInput>, unknown, z.output<typeof letterInput>>;
  disabled: boolean;
}

export function RecipientField({ control, disabled }: Props): ReactElement {
  const officers = useOfficers();
  const { field: type } = useController({ control, name: "recipientType" });
  const { field: office, fieldState } = useController({ control, name: "officerId" });
  return (
    <>
      <FieldFrame label="Recipient">
        <ChipGroup
          label="Recipient"
          options={RECIPIENTS}
          value={type.value}
          onChange={type.onChange}
          disabled={disabled}
        />
      </FieldFrame>
      {type.value === "office" && (
        <FieldFrame label="Office" error={fieldState.error?.message}>
          <QueryView query={officers} compact skeleton={<Skeleton height={TOUCH} width={160} />}>
            {(all) =>
              all.length === 0 ? (
                <InlineMessage tone="gold" text="The directory has no offices yet." />
              ) : (
                <View style={styles.picker}>
                  <PickerChip
                    label="Office"
                    options={all.map((each) => ({
                      value: each.id,
                      label: each.officeTitle,
                      detail: each.holderName,
                    }))}
                    value={office.value}
                    onChange={office.onChange}
                  />
                </View>
              )
            }
          </QueryView>
        </FieldFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: "flex-start" } });

import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import type { State } from "@shared/states";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { InlineMessage } from "@/components/InlineMessage";
import { LeaveGuard } from "@/components/LeaveGuard";
import { Screen } from "@/components/Screen";
import type { ResourceName } from "@/navigation/adminTypes";
import { isPublished, type Stored } from "@/queries/adminContent";
import { GAP, textUnits } from "@/theme";
import { Columns } from "../components/Columns";
import { report } from "../components/Outcome";
import { RESOURCES } from "../resources";
import { ConflictCard } from "./ConflictCard";
import { DeleteButton } from "./DeleteButton";
import { FieldControl } from "./FieldControl";
import { useEditor } from "./useEditor";

interface Props {
  collection: ResourceName;
  /** Null for a new one. */
  item: Stored | null;
  /** The state that a new one starts in. */
  state: State;
}

export function Editor({ collection, item, state }: Props): ReactElement {
  const resource = RESOURCES[collection];
  const navigation = useNavigation();
  const [outcome, setOutcome] = useState<string>();
  const [uploads, setUploads] = useState(0);
  const [combined, setCombined] = useState(false);
  const { form, base, changed, conflict } = useEditor(resource, item, state, (saved) =>
    setOutcome(`Saved: ${resource.name(saved)}`),
  );
  const { errors } = useFormState({ control: form.control });

  // In an effect, so that the guard against leaving has been lifted first.
  useEffect(() => {
    if (!outcome) return;
    report(collection, outcome);
    navigation.dispatch(
      collection === "organisation"
        ? StackActions.popTo("Admin")
        : StackActions.popTo("AdminList", { collection }),
    );
  }, [outcome, collection, navigation]);

  const sections = resource.sections
    .map(({ title, fields }) => ({ title, fields: fields.filter((field) => !(base && field.onlyNew)) }))
    .filter(({ fields }) => fields.length > 0);
  const marked = sections.flatMap(({ fields }) => fields).filter(({ name }) => name in errors);
  const title = !base
    ? `New ${resource.noun}`
    : resource.listing === "searched"
      ? `Edit ${resource.noun}`
      : resource.name(base);

  return (
    <Screen title={title} width={sections.length > 1 ? "wide" : "column"}>
      <Columns>
        {sections.map((section) => (
          <Card key={section.title}>
            <AppText variant="section" heading={2}>
              {section.title}
            </AppText>
            <View style={styles.fields}>
              {section.fields.map((field) => (
                <View key={field.name} style={field.short ? styles.short : styles.full}>
                  <FieldControl
                    field={field}
                    form={form}
                    onUploading={(busy) => setUploads((count) => count + (busy ? 1 : -1))}
                  />
                </View>
              ))}
            </View>
          </Card>
        ))}
      </Columns>

      <InlineMessage
        text={
          form.failure ??
          (marked.length > 0 ? `Not saved yet. Check: ${marked.map(({ label }) => label).join(", ")}.` : null)
        }
      />
      {conflict ? (
        <ConflictCard conflict={conflict} onChosen={setCombined} />
      ) : (
        <>
          <InlineMessage
            tone="gold"
            text={combined ? "Your changes are in the form. Check it, then Save." : null}
          />
          <View style={styles.buttons}>
            <Button
              label={uploads > 0 ? "Waiting for the upload" : "Save"}
              disabled={uploads > 0}
              busy={form.submitting}
              onPress={form.submit}
              style={styles.save}
            />
            {base && isPublished(base) && resource.store.remove && (
              <DeleteButton
                resource={resource}
                item={base}
                onDeleted={() => setOutcome(`Deleted: ${resource.name(base)}`)}
              />
            )}
          </View>
        </>
      )}
      <LeaveGuard unsaved={!outcome && (changed || uploads > 0)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  full: { width: "100%" },
  short: { flexGrow: 1, flexBasis: "40%", minWidth: textUnits(110) },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: GAP },
  save: { minWidth: 180 },
});

import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { isPublished, readLatest, type Stored } from "@/queries/adminContent";
import type { Resource } from "../resources/resource";

interface Props {
  resource: Resource;
  item: Stored;
  onDeleted(): void;
}

export function DeleteButton({ resource, item, onDeleted }: Props): ReactElement {
  const { store, noun } = resource;
  // Read again first: members may have registered since the editor opened.
  const latest = useMutation({
    mutationFn: () => readLatest(store, item.id),
    onSuccess: (found) => isPublished(found) || onDeleted(),
  });
  const removal = useMutation({ mutationFn: async () => store.remove?.(item), onSuccess: onDeleted });
  const shown = latest.isError ? item : latest.data;

  return (
    <>
      <Button
        label="Delete"
        icon="trash-outline"
        variant="secondary"
        busy={latest.isPending}
        onPress={() => latest.mutate()}
      />
      {shown && isPublished(shown) && !removal.isSuccess && (
        <ConfirmSheet
          title={`Delete "${resource.name(shown)}"?`}
          message={`${resource.deletion?.(shown)} This cannot be undone.`}
          confirmLabel={`Delete ${noun}`}
          cancelLabel="Keep it"
          destructive
          busy={removal.isPending}
          failure={(removal.error ?? latest.error)?.message}
          onConfirm={() => removal.mutate()}
          onClose={() => {
            latest.reset();
            removal.reset();
          }}
        />
      )}
    </>
  );
}

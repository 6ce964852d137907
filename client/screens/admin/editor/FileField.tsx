import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { MEDIA_LIMITS, type MediaKind } from "@shared/media";
import { mediaRoutes } from "@shared/routes/media";
import type { RouteOutput } from "@shared/routes/route";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { InlineMessage } from "@/components/InlineMessage";
import { Picture } from "@/components/Picture";
import { FieldFrame, TextField, type TextFieldProps } from "@/components/TextField";
import { pickFile } from "@/platform/pickFile";
import { upload } from "@/queries/upload";
import { GAP, RADIUS, themedStyles } from "@/theme";
import type { FieldOf } from "./fields";

const MEDIA: Record<MediaKind, { what: string; type: string; icon: IconName }> = {
  picture: { what: "a picture", type: "image/*", icon: "image-outline" },
  audio: { what: "an audio file", type: "audio/*", icon: "musical-notes-outline" },
  pdf: { what: "a PDF", type: "application/pdf", icon: "document-outline" },
};

interface Props {
  field: FieldOf<"file">;
  /** The field for an outside address, whose value is the file's address either way. */
  input: TextFieldProps;
  onUploading(busy: boolean): void;
  onUploaded(reply: RouteOutput<typeof mediaRoutes.upload>): void;
}

export function FileField({ field, input, onUploading, onUploaded }: Props): ReactElement {
  const styles = useStyles();
  const { what, type, icon } = MEDIA[field.media];
  const limit = MEDIA_LIMITS[field.media];
  const [sending, setSending] = useState<{ name: string; stop: AbortController } | null>(null);
  const [percent, setPercent] = useState(0);
  useEffect(() => () => sending?.stop.abort(), [sending]);

  const choice = useMutation({
    async mutationFn() {
      const file = await pickFile([type]);
      if (!file) return null;
      if ((file.size ?? 0) > limit.bytes) throw new Error(limit.message);
      const stop = new AbortController();
      setPercent(0);
      setSending({ name: file.name, stop });
      onUploading(true);
      const reply = await upload(mediaRoutes.upload, file, {
        signal: stop.signal,
        onProgress: (share) => setPercent(Math.floor(share * 100)),
      }).finally(() => {
        setSending(null);
        onUploading(false);
      });
      if (reply.kind !== field.media)
        throw new Error(`${file.name} is ${MEDIA[reply.kind].what}. Choose ${what}.`);
      onUploaded(reply);
      return { name: file.name, url: reply.url };
    },
  });

  const url = input.value ?? "";
  const isOurs = url.startsWith("/media/");
  const tile = <IconTile name={icon} />;
  const verb = isOurs ? "Replace" : "Upload";

  if (sending) {
    return (
      <FieldFrame label={input.label}>
        <View style={styles.row}>
          <View style={styles.grow}>
            <AppText variant="detail">
              {percent < 100 ? `Uploading ${sending.name}: ${percent}%` : `Checking ${sending.name}`}
            </AppText>
            <View
              role="progressbar"
              aria-label={`Uploading ${sending.name}`}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              style={styles.track}
            >
              <View style={[styles.fill, { width: `${percent}%` }]} />
            </View>
          </View>
          <Button label="Cancel upload" variant="plain" small onPress={() => sending.stop.abort()} />
        </View>
      </FieldFrame>
    );
  }

  const chooser = (
    <Button
      label={verb}
      spokenLabel={`${verb} ${field.label}`}
      icon="cloud-upload-outline"
      variant="secondary"
      small
      onPress={() => choice.mutate()}
    />
  );
  return (
    <View style={styles.stack}>
      {isOurs ? (
        <FieldFrame label={input.label} error={input.error}>
          <View style={styles.row}>
            {field.media === "picture" ? (
              <Picture url={url} size="thumb" fallback={tile} style={styles.picture} />
            ) : (
              tile
            )}
            <AppText variant="detail" style={styles.grow}>
              {choice.data?.url === url ? `Uploaded ${choice.data.name}` : "Uploaded"}
            </AppText>
            <View style={styles.row}>
              {chooser}
              <Button
                label="Remove"
                spokenLabel={`Remove ${field.label}`}
                variant="plain"
                small
                onPress={() => input.onChangeText?.("")}
              />
            </View>
          </View>
        </FieldFrame>
      ) : (
        <>
          <TextField
            {...input}
            placeholder="https://"
            hint={`Give an https address, or upload ${what} of up to ${limit.bytes / 2 ** 20} MB.`}
          />
          <View style={styles.row}>{chooser}</View>
        </>
      )}
      <InlineMessage text={choice.error?.message} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  stack: { gap: 6 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: GAP, maxWidth: "100%" },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  picture: { width: 96, height: 72, borderRadius: RADIUS.chip },
  track: { height: 8, marginTop: 4, borderRadius: 4, overflow: "hidden", backgroundColor: colours.divider },
  fill: { height: "100%", backgroundColor: colours.green },
}));

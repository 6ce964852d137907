import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { ScrollView, View } from "react-native";
import { columnStyle } from "@/components/column";
import { IconButton } from "@/components/IconButton";
import { Spinner } from "@/components/Loading";
import { OfflineBanner } from "@/components/OfflineBanner";
import { OpenExternally } from "@/components/OpenExternally";
import { ScreenFrame, useEndPadding } from "@/components/Screen";
import { StateMessage } from "@/components/StateMessage";
import { mediaUrl } from "@/lib/links";
import { useOrganisation } from "@/queries/organisation";
import { useNowPlaying } from "@/stores/nowPlaying";
import { GUTTER, themedStyles, WIDTHS } from "@/theme";
import { StreamPlayer } from "./StreamPlayer";
import type { StreamPhase } from "./StreamPlayer/types";

/** A stream that gives nothing for this long has failed, though no player will say so. */
const STALL_MS = 15_000;

function Unavailable({ hint, onRetry }: { hint: string; onRetry(): void }): ReactElement {
  return (
    <StateMessage
      icon="tv-outline"
      tone="gold"
      message="Broadcast unavailable"
      hint={hint}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}

function Broadcast({ link, onRetry }: { link: string; onRetry(): void }): ReactElement {
  const styles = useStyles();
  const [phase, setPhase] = useState<StreamPhase>("waiting");
  useEffect(() => {
    if (phase === "ready") useNowPlaying.getState().current?.pause();
    if (phase !== "waiting") return;
    const stall = setTimeout(() => setPhase("failed"), STALL_MS);
    return () => clearTimeout(stall);
  }, [phase]);
  if (phase === "failed")
    return <Unavailable hint="It may be off air, or your connection may be too weak." onRetry={onRetry} />;
  return (
    <View style={styles.stage}>
      <StreamPlayer uri={mediaUrl(link)} onPhase={setPhase} />
    </View>
  );
}

export function LiveScreen(): ReactElement {
  const { data, error, refetch } = useOrganisation();
  const [attempt, setAttempt] = useState(0);
  const focused = useIsFocused();
  const paddingBottom = useEndPadding();
  const link = data?.streamUrl;
  const reload = (): void => {
    setAttempt(attempt + 1);
    // The address itself may have been set or corrected since.
    void refetch();
  };
  return (
    <ScreenFrame
      title="Live TV"
      action={<IconButton icon="refresh" label="Reload" variant="header" onPress={reload} />}
    >
      <ScrollView tabIndex={0}>
        {link ? (
          focused && <Broadcast key={`${attempt} ${link}`} link={link} onRetry={reload} />
        ) : data || error ? (
          <Unavailable hint={error?.message ?? "No live stream has been set up yet."} onRetry={reload} />
        ) : (
          <Spinner />
        )}
        <View style={[columnStyle(), { paddingBottom }]}>
          <OfflineBanner />
          {link && <OpenExternally link={link} />}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = themedStyles((colours) => ({
  stage: {
    width: "100%",
    maxWidth: WIDTHS.wide,
    aspectRatio: 16 / 9,
    alignSelf: "center",
    marginTop: GUTTER,
    backgroundColor: colours.stage,
  },
}));

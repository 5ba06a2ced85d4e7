import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PlayButton } from "@/components/learn/PlayButton";
import { AppText } from "@/components/ui/AppText";
import { Hairline } from "@/components/ui/Hairline";
import { Inline } from "@/components/ui/Inline";
import { Section } from "@/components/ui/Section";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { CallScriptStep, NumberReading } from "@/content/learning/callScript";
import type { Utterance } from "@/content/learning/types";
import { getUtterances } from "@/services/guides/utterances";
import { hangulOf } from "@/services/learn/hangul";

import { AddressCard } from "./AddressCard";

function Answer({ card }: { card: Utterance }): ReactNode {
  return (
    <Inline gap={GAP.sm}>
      <View style={styles.texts}>
        <AppText ink="tint">{card.ko}</AppText>
        <AppText variant="title">{hangulOf(card.spoken)}</AppText>
        <AppText japanese variant="label" ink="muted">
          {card.ja}
        </AppText>
      </View>
      <PlayButton utterance={card} />
    </Inline>
  );
}

function NumberTable({ numbers }: { numbers: readonly NumberReading[] }): ReactNode {
  return (
    <Inline wrap gap={0}>
      {numbers.map(([label, spoken]) => (
        <Inline key={label} accessible wrap gap={GAP.sm} style={styles.number}>
          <AppText ink="tint">{label}</AppText>
          <AppText bold>{hangulOf(spoken)}</AppText>
        </Inline>
      ))}
    </Inline>
  );
}

/** One question of the 119 script. It is read aloud, so its Hangul ignores the reading settings. */
export function CallStep({ step }: { step: CallScriptStep }): ReactNode {
  const cards = getUtterances({ helpCardIds: step.cardIds });
  return (
    <Section title={step.cue}>
      <Surface>
        {cards.map((card, index) => (
          <Fragment key={card.ja}>
            {index > 0 && <Hairline />}
            <Answer card={card} />
          </Fragment>
        ))}
        {!!step.note && (
          <>
            <Hairline />
            <AppText>{step.note}</AppText>
          </>
        )}
        {step.numbers && <NumberTable numbers={step.numbers} />}
      </Surface>
      {step.showsAddress && <AddressCard />}
    </Section>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: GAP.xs },
  number: { width: "50%", paddingVertical: GAP.xs, paddingRight: GAP.sm },
});

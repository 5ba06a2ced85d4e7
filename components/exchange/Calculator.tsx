import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Chip, ChipBar } from "@/components/ui/Chip";
import { Hairline } from "@/components/ui/Hairline";
import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import { CURRENCY_UNITS } from "@/contract/costFormat";
import { type Currency, readCurrency } from "@/contract/fields";
import { convertAmount } from "@/contract/rate";
import { CURRENCIES, parseAmount } from "@/services/exchange/exchange";
import { formatNumber } from "@/services/ui/format";

import { AmountInput } from "./AmountInput";

export function Calculator({ wonPerYen }: { wonPerYen: number }): ReactNode {
  const [source, setSource] = useState<Currency>("JPY");
  const [text, setText] = useState("");
  const target = source === "JPY" ? "KRW" : "JPY";
  const { amount, error } = parseAmount(text, source);
  const resultText =
    amount === null ? null : formatNumber(convertAmount(amount, source, wonPerYen));

  function changeText(nextText: string): void {
    setText(nextText);
    setSource(readCurrency(nextText) ?? source);
  }

  function swapCurrencies(): void {
    setSource(target);
    if (amount && resultText) setText(resultText);
  }

  return (
    <>
      <Surface style={styles.card}>
        <AmountInput
          label={CURRENCIES[source].name}
          text={text}
          error={error}
          onChange={changeText}
        />
        <Inline gap={GAP.md}>
          <View style={styles.divider}>
            <Hairline />
          </View>
          <IconButton
            icon="swap"
            label="엔과 원 바꾸기"
            ground="tintSoft"
            onPress={swapCurrencies}
          />
        </Inline>
        <AppText variant="caption" ink="muted">
          {CURRENCIES[target].name}
        </AppText>
        <View aria-live="polite">
          <AppText variant="figure" ink="tint" maxFontSizeMultiplier={1.3} style={styles.result}>
            {resultText === null ? "–" : resultText + CURRENCY_UNITS[target]}
          </AppText>
        </View>
      </Surface>
      <ChipBar>
        {CURRENCIES[source].quickAmounts.map(formatNumber).map((quickAmount) => (
          <Chip
            key={quickAmount}
            label={quickAmount + CURRENCY_UNITS[source]}
            onPress={() => setText(quickAmount)}
          />
        ))}
      </ChipBar>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  divider: { flex: 1 },
  result: { paddingVertical: GAP.xs },
});

import type { ReactNode } from "react";

import { AmountInput } from "@/components/exchange/AmountInput";
import { AppText } from "@/components/ui/AppText";
import { Segments } from "@/components/ui/Segments";
import { Surface } from "@/components/ui/Surface";
import { CURRENCY_UNITS, formatTotals } from "@/contract/costFormat";
import { readCurrency } from "@/contract/fields";
import { getTotals } from "@/contract/settlement";
import type { Form } from "@/hooks/ui/useForm";
import { formatWonPer100Yen, parseAmount } from "@/services/exchange/exchange";
import type { ExpenseValues } from "@/services/expenses/expenseForm";
import { joinDetails } from "@/services/ui/format";

function describeConversion(
  { amount: text, currency }: ExpenseValues,
  wonPerYen: number | null,
): string {
  if (wonPerYen === null) return "환율은 인터넷에 연결되면 넣어 드려요";
  const rate = `100엔 = ${formatWonPer100Yen(wonPerYen)}원`;
  const { amount } = parseAmount(text, currency);
  return amount
    ? `${formatTotals(getTotals([{ amount, currency, won_per_yen: wonPerYen }]))} (${rate})`
    : rate;
}

interface ExpenseAmountFieldProps {
  form: Form<ExpenseValues>;
  wonPerYen: number | null;
  rateNote?: string;
}

export function ExpenseAmountField({
  form,
  wonPerYen,
  rateNote,
}: ExpenseAmountFieldProps): ReactNode {
  const { values, touched, errors } = form;
  return (
    <Surface>
      <Segments
        labels={CURRENCY_UNITS}
        value={values.currency}
        onChange={(currency) => void form.setFieldValue("currency", currency)}
      />
      <AmountInput
        label="금액"
        text={values.amount}
        error={touched.amount ? errors.amount : undefined}
        onChange={(amount) =>
          void form.setValues({
            ...values,
            amount,
            currency: readCurrency(amount) ?? values.currency,
          })
        }
      />
      <AppText variant="caption" ink="muted">
        {joinDetails(describeConversion(values, wonPerYen), rateNote)}
      </AppText>
    </Surface>
  );
}

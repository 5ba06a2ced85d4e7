import { z } from "zod";

import { EXPENSE_LIMITS, expenseFieldsSchema } from "@/contract/expenses";
import { readAmount } from "@/contract/fields";
import { INVALID_AMOUNT_MESSAGE } from "@/services/exchange/exchange";

export const expenseFormSchema = expenseFieldsSchema
  .extend({ amount: z.string().trim().min(1, "금액을 입력해 주세요") })
  .transform((values, context) => {
    const amount = readAmount(values.amount, values.currency);
    if (amount && amount <= EXPENSE_LIMITS.amount) return { ...values, amount };
    const message = amount ? "1억까지 적을 수 있어요" : INVALID_AMOUNT_MESSAGE;
    context.addIssue({ code: "custom", path: ["amount"], message });
    return z.NEVER;
  });
export type ExpenseValues = z.input<typeof expenseFormSchema>;

import { act, renderHook } from "@testing-library/react-native";
import { z } from "zod";

import { useEditForm } from "@/hooks/ui/useEditForm";
import { saveDraft } from "@/stores/ui/drafts";

const schema = z.object({ title: z.string(), memo: z.string() });
const onSubmit = jest.fn();

function renderForm(initialValues) {
  return renderHook((props) => useEditForm({ ...props, schema, draftKey: "test", onSubmit }), {
    initialProps: { initialValues },
  });
}

async function renderEditedForm() {
  const hook = renderForm({ title: "original", memo: "original" });
  await act(() => hook.result.current.form.setFieldValue("memo", "edited"));
  return hook;
}

beforeEach(() => saveDraft("test", null));

test("a submit omits a field that changed elsewhere", async () => {
  const { result, rerender } = await renderEditedForm();
  rerender({ initialValues: { title: "remote", memo: "original" } });
  await act(() => result.current.form.submitForm());
  expect(onSubmit).toHaveBeenLastCalledWith({ memo: "edited" }, expect.anything());
});

test("a form that restored no draft has no discard action", async () => {
  const { result } = await renderEditedForm();
  expect(result.current.discardDraft).toBeUndefined();
});

describe("reopening an abandoned edit", () => {
  let result;

  beforeEach(async () => {
    (await renderEditedForm()).unmount();
    ({ result } = renderForm({ title: "remote", memo: "original" }));
  });

  test("restores only the edited field", () => {
    expect(result.current.form.values).toEqual({ title: "remote", memo: "edited" });
  });

  test("and discarding it gives the current values", async () => {
    await act(async () => result.current.discardDraft());
    expect(result.current.form.values).toEqual({ title: "remote", memo: "original" });
  });
});

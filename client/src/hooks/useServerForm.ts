import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { problemOf } from "../services/api";
import { showProblem } from "../services/problemText";
import { queryClient } from "../services/queryClient";
import { askBeforeUnload } from "../services/unload";
import { shieldFromSecondTap } from "../stores/closings";
import { confirm, withdrawQuestion } from "../stores/confirmation";
import { useConnected } from "../stores/connection";

interface Options<Input extends FieldValues, Output, Saved> {
  /** The same schema that the server checks. Its messages are keys of `fieldProblems`. */
  schema: z.ZodType<Output, Input>;
  defaults: DefaultValues<Input>;
  save(values: Output): Promise<Saved>;
  /** Where to go next, unless the screen was left meanwhile. Back by default. */
  onSaved?(saved: Saved): void;
  /** The input that a refusal belongs beside, by its code, where the server names none. */
  fieldOfProblem?: Record<string, Path<Input>>;
  /** Asks before leaving the screen with unsaved text. */
  guardDraft?: boolean;
}

export interface ServerForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  control: Control<Input, unknown, Output>;
  /** Spread into the form's button. */
  submit: { onPress(): void; busy: boolean; disabled: boolean };
}

/** A form whose mistakes, found here or by the server, show beside their fields. */
export function useServerForm<Input extends FieldValues, Output, Saved>({
  schema,
  defaults,
  save,
  onSaved,
  fieldOfProblem,
  guardDraft = true,
}: Options<Input, Output, Saved>): ServerForm<Input, Output> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connected = useConnected();
  const saving = useRef(false);
  const leavingSaved = useRef(false);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: defaults });
  const { isDirty, isSubmitting } = form.formState;

  const holdsDraft = guardDraft && isDirty;

  usePreventRemove(holdsDraft, async ({ data }) => {
    const question = { title: t("common.discardQuestion"), action: t("common.discard") };
    if (leavingSaved.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  useEffect(() => (holdsDraft ? askBeforeUnload() : undefined), [holdsDraft]);

  function showRefusal(error: unknown): void {
    const { code, fields } = problemOf(error);
    // An earlier try was saved after all, so the lists behind this form are out of date.
    if (code === "keyReused") void queryClient.invalidateQueries();
    const field = fieldOfProblem?.[code];
    const mistakes = Object.entries(field ? { [field]: code } : (fields ?? {})).filter(
      ([name]) => form.getValues(name as Path<Input>) !== undefined,
    );
    for (const [name, message] of mistakes) form.setError(name as Path<Input>, { message });
    if (mistakes.length === 0) showProblem(error);
  }

  function moveOn(saved: Saved): void {
    form.reset(form.getValues());
    if (!navigation.isFocused()) return;
    withdrawQuestion();
    shieldFromSecondTap();
    // The guard above still sees the draft until the next render.
    leavingSaved.current = true;
    if (onSaved) onSaved(saved);
    else navigation.goBack();
    leavingSaved.current = false;
  }

  async function onPress(): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    await form
      .handleSubmit((values) => save(values).then(moveOn, showRefusal))()
      .finally(() => (saving.current = false));
  }

  return {
    form,
    control: form.control,
    submit: { onPress, busy: isSubmitting, disabled: !connected },
  };
}

import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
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
import { confirm } from "../stores/confirmation";
import { useConnected } from "../stores/connection";

interface Options<Input extends FieldValues, Output> {
  /** The same schema that the server checks. Its messages are keys of `fieldProblems`. */
  schema: z.ZodType<Output, Input>;
  defaults: DefaultValues<Input>;
  save(values: Output): Promise<unknown>;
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
export function useServerForm<Input extends FieldValues, Output>({
  schema,
  defaults,
  save,
  guardDraft = true,
}: Options<Input, Output>): ServerForm<Input, Output> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connected = useConnected();
  const saving = useRef(false);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: defaults });
  const { isDirty, isSubmitting } = form.formState;

  usePreventRemove(guardDraft && isDirty && !isSubmitting, async ({ data }) => {
    const question = { title: t("common.discardQuestion"), action: t("common.discard") };
    if (await confirm(question)) navigation.dispatch(data.action);
  });

  async function send(values: Output): Promise<void> {
    try {
      await save(values);
    } catch (error) {
      const fields = Object.entries(problemOf(error).fields ?? {}).filter(
        ([name]) => form.getValues(name as Path<Input>) !== undefined,
      );
      for (const [name, message] of fields) form.setError(name as Path<Input>, { message });
      if (fields.length === 0) showProblem(error);
    }
  }

  async function onPress(): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    await form
      .handleSubmit(send)()
      .finally(() => (saving.current = false));
  }

  return {
    form,
    control: form.control,
    submit: { onPress, busy: isSubmitting, disabled: !connected },
  };
}

import { accountDeletionRequestSchema } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { Banner, Button, Screen, TextField } from "../../../components";
import { EditorContext, showDialog, useEditor, useRuntime, useSession } from "../../../hooks";

export const DeleteAccountScreen = (): ReactNode => {
  const { sessionManager } = useRuntime();
  const { email } = useSession().account.user;
  const editor = useEditor(accountDeletionRequestSchema, {});
  const { control, form } = editor;

  const deleteAccount = form.handleSubmit(async ({ password }) => {
    if (
      !(await showDialog({
        title: `Delete ${email}?`,
        message: "This cannot be undone.",
        confirmLabel: "Delete",
        isDestructive: true,
      }))
    )
      return;
    const result = await sessionManager.deleteAccount(password);
    if (!result.isSuccess) form.setError("password", { message: result.message });
  });

  return (
    <Screen
      title="Delete account"
      hasSyncBadge={false}
      footer={
        <Button
          variant="destructive"
          label="Delete my account"
          isDisabled={form.formState.isSubmitting}
          onPress={deleteAccount}
        />
      }
    >
      <Banner
        isWarning
        message="This deletes your account, with every record and photo, from the server and from this phone. Export your logbook first if you want a copy."
      />
      <EditorContext value={editor}>
        <TextField
          control={control}
          name="password"
          label="Password"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
        />
      </EditorContext>
    </Screen>
  );
};

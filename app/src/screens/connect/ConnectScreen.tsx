import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { z } from "zod";
import { useStore } from "zustand";
import {
  AppText,
  Artwork,
  Banner,
  Button,
  ButtonRow,
  Screen,
  Section,
  TextField,
  useErrorScroll,
} from "../../components";
import { EditorContext, useEditor, useRuntime } from "../../hooks";
import type { Account, ActionResult } from "../../services/session";
import { SignedOutAccounts } from "../settings/account/SignedOutAccounts";

const requiredTextSchema = z.string().trim().min(1);
const connectFormSchema = z.object({ address: requiredTextSchema, email: requiredTextSchema, password: z.string() });

export const ConnectScreen = (): ReactNode => {
  const { sessionManager } = useRuntime();
  const state = useStore(sessionManager.state);
  const signedOut = state.status === "signed-out" ? state : null;
  const editor = useEditor(connectFormSchema, {
    address: signedOut?.lastAccount?.serverUrl,
    email: signedOut?.lastAccount?.user.email,
  });
  const { control, form } = editor;
  const { scrollRef, renderContent, scrollToFirstError } = useErrorScroll();
  const [isBusy, setIsBusy] = useState(false);

  const runRequest = async (request: Promise<ActionResult>): Promise<void> => {
    form.clearErrors();
    setIsBusy(true);
    const result = await request;
    setIsBusy(false);
    if (result.isSuccess) return;
    form.setError(result.field === "password" ? "password" : "address", { message: result.message });
    scrollToFirstError();
  };
  const signIn = form.handleSubmit((credentials) => runRequest(sessionManager.signIn(credentials)), scrollToFirstError);

  const clearEmail = ({ user }: Account): void => {
    if (form.getValues("email") === user.email) form.setValue("email", "");
  };

  const footer = (
    <ButtonRow>
      <Button
        label="Try as guest"
        isDisabled={isBusy}
        onPress={() => runRequest(sessionManager.signInAsGuest(form.getValues("address") ?? ""))}
      />
      <Button variant="primary" label={isBusy ? "Connecting..." : "Sign in"} isDisabled={isBusy} onPress={signIn} />
    </ButtonRow>
  );

  const content = (
    <>
      <View className="gap-1">
        <Artwork name="cloverleaf" size="large" />
        <AppText tone="secondary" className="text-center">
          Your range logbook, on your own server.
        </AppText>
      </View>
      {signedOut?.isExpired && (
        <Banner message="The server signed you out. Your unsent changes are kept; sign in again to send them." />
      )}
      <EditorContext value={editor}>
        <Section title="Connect">
          <TextField
            control={control}
            name="address"
            label="Server address"
            placeholder="logbook.example.org"
            inputMode="url"
            autoCapitalize="none"
          />
          <TextField
            control={control}
            name="email"
            label="Email"
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
          />
          <TextField
            control={control}
            name="password"
            label="Password"
            secureTextEntry
            autoComplete="current-password"
            autoCapitalize="none"
            enterKeyHint="go"
            onSubmitEditing={() => !isBusy && signIn()}
          />
        </Section>
      </EditorContext>
      <SignedOutAccounts onRemoved={clearEmail} />
    </>
  );

  return (
    <Screen title="Cloverleaf" scrollRef={scrollRef} footer={footer}>
      {renderContent(content)}
    </Screen>
  );
};

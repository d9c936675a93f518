import type { ReactNode } from "react";
import { AppText, Screen, Section } from "../../../components";

const STATEMENTS = {
  "Who receives your data":
    "Only the server you sign in to. Cloverleaf has no ads, no tracking and no account with its makers.",
  "What the server's owner can see":
    "Your email address, your network address when you connect, and every record and photo in your logbook. Deleted records stay on the server until you delete your account, and the owner's backups may keep them longer. Other members see none of it.",
  Location:
    "Fetch weather uses your position on the phone only. Coordinates leave it only when you save them on a range. Photos are stored without location data.",
  "On this phone":
    "Your records are encrypted, with the key in the phone's secure storage. Photos are in the app's private folder. Signing out keeps both until you remove them under Signed-out accounts.",
  Guests: "Nothing that a guest enters is saved, on the phone or on the server.",
};

export const PrivacyScreen = (): ReactNode => (
  <Screen title="Privacy">
    {Object.entries(STATEMENTS).map(([title, text]) => (
      <Section key={title} title={title}>
        <AppText>{text}</AppText>
      </Section>
    ))}
  </Screen>
);

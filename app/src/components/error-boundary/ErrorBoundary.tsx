import { Component, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { ThemeScope } from "../../theme";
import { EmptyMessage } from "../empty-message/EmptyMessage";

type Props = PropsWithChildren<{ onError?(): void }>;
type State = { errorText: string | null };

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { errorText: null };

  static getDerivedStateFromError(error: unknown): State {
    return { errorText: String(error) };
  }

  override componentDidCatch(): void {
    this.props.onError?.();
  }

  override render(): ReactNode {
    if (this.state.errorText === null) return this.props.children;
    return (
      <ThemeScope>
        <ScrollView contentContainerClassName="grow py-12">
          <EmptyMessage
            title="Something went wrong"
            message={`What you saved is still on this phone.\n\n${this.state.errorText}`}
            action={{ label: "Try again", onPress: () => this.setState({ errorText: null }) }}
          />
        </ScrollView>
      </ThemeScope>
    );
  }
}

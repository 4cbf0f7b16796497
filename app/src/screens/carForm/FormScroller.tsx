import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View, type ScrollView, type ViewProps } from "react-native";
import { ScrollBody } from "../../components/ScrollBody";
import { spacing } from "../../constants/theme";
import { useProvided } from "../../utils/useProvided";

const AnchorsContext = createContext<Map<string, View> | undefined>(undefined);

/** Marks where a field is, so that the form can scroll to its error. */
export function Anchor({ name, ...view }: ViewProps & { name: string }): ReactElement {
  const anchors = useProvided(AnchorsContext);
  function register(anchor: View): () => void {
    anchors.set(name, anchor);
    return () => anchors.delete(name);
  }
  return <View ref={register} collapsable={false} {...view} />;
}

function topOf(anchor: View, content: View): Promise<number> {
  return new Promise((resolve) => anchor.measureLayout(content, (_, top) => resolve(top)));
}

interface FormScrollerProps {
  /** The fields that stopped the last save. Each new list scrolls to the uppermost of them. */
  refusedFields: readonly string[];
  children: ReactNode;
}

export function FormScroller({ refusedFields, children }: FormScrollerProps): ReactElement {
  const [anchors] = useState(() => new Map<string, View>());
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const refused = refusedFields.flatMap((name) => anchors.get(name) ?? []);
    const within = content.current;
    if (!within || refused.length === 0) return;
    void Promise.all(refused.map((anchor) => topOf(anchor, within))).then((tops) =>
      scroller.current?.scrollTo({ y: Math.min(...tops) - spacing.lg }),
    );
  }, [anchors, refusedFields]);

  return (
    <AnchorsContext value={anchors}>
      <ScrollBody ref={scroller}>
        <View ref={content} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollBody>
    </AnchorsContext>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });

import { Linking } from "react-native";
import { usePolicies } from "../../api/policies";
import type { IconName } from "../../components/Icon";
import { useToast } from "../../components/Toast";

interface PolicyLink {
  title: string;
  icon: IconName;
  open(): void;
}

const LINKS = [
  { field: "termsUrl", title: "Terms", icon: "document-text-outline" },
  { field: "privacyUrl", title: "Privacy", icon: "lock-closed-outline" },
  { field: "supportUrl", title: "Support", icon: "help-buoy-outline" },
] as const;

/** Those that the operator has set. */
export function usePolicyLinks(): PolicyLink[] {
  const policies = usePolicies();
  const toast = useToast();
  return LINKS.flatMap(({ field, ...link }) => {
    const url = policies?.[field];
    if (!url) return [];
    const explain = (): void => toast.show(`No app on this device opens ${url}`);
    return { ...link, open: () => void Linking.openURL(url).catch(explain) };
  });
}

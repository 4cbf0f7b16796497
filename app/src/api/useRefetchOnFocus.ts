import { useFocusEffect } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";

/** A new handle or avatar sends no frame, so a screen looks again on its return. */
export function useRefetchOnFocus({ refetch }: Pick<UseQueryResult, "refetch">): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}

import { routes, type Policies } from "@shelfpark/contract";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "../services/appServices";
import { persisted } from "../services/storage/persistedQueries";
import { send } from "./http";

/** The operator's links and minimum age, once they are known. A guest can read them too. */
export function usePolicies(): Policies | undefined {
  const { serverUrl } = useServices();
  return useQuery({
    ...persisted,
    queryKey: ["policies"],
    queryFn: ({ signal }) => send(serverUrl, undefined, routes.getPolicies, { signal }),
  }).data;
}

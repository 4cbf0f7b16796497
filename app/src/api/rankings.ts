import { routes, type Ranking, type RankingQuery } from "@shelfpark/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "../services/account";

export function useRanking(query: RankingQuery): UseQueryResult<Ranking> {
  const api = useApi();
  return useQuery({
    queryKey: ["ranking", query],
    queryFn: ({ signal }) => api.call(routes.getRanking, { query, signal }),
  });
}

import { expect, jest, test } from "@jest/globals";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { CAR_DEFAULTS, routes, type Route } from "@shelfpark/contract";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { PublicPhoto } from "../../components/social/PublicPhoto";
import { ServicesContext } from "../../services/appServices";
import { Feed } from "./Feed";
import { useSearchControls } from "./useSearchControls";

jest.mock("../../components/social/PublicPhoto", () => ({ PublicPhoto: jest.fn() }));
jest.mock("../../components/Icon", () => ({ Icon: () => null }));
jest.mock("../../components/Toast", () => ({ useToast: () => ({}) }));
jest.mock("../../api/me", () => ({ useMe: () => ({}) }));
jest.mock("../../api/catalog", () => ({ useCatalog: () => mockCatalog }));
jest.mock("../../services/connectivity", () => ({ useIsOnline: () => true }));
jest.mock("../../services/collection/hooks", () => ({ useShelf: () => ({ cars: [] }) }));
jest.mock("../../services/account", () => ({
  useAccount: () => mockAccount,
  useApi: () => mockAccount.api,
}));

const items = [0, 1, 2].map((place) => ({
  ...CAR_DEFAULTS,
  id: `car ${place}`,
  photoKeys: [`photo ${place}`],
  likeCount: place * 10,
  ownerId: "ann",
  owner: { handle: "ann" },
  createdAt: "2026-01-02T03:04:05.000Z",
}));
const mockCatalog = { manufacturersById: new Map(), scalesById: new Map() };
const mockAccount = {
  userId: "bob",
  queryClient: new QueryClient(),
  api: { call: async (route: Route) => route === routes.searchCars && { items, nextCursor: null } },
};

const Stack = createNativeStackNavigator();
const Explore = () => <Feed controls={useSearchControls()} />;

test("a like redraws its own card and no other", async () => {
  jest.useFakeTimers();
  render(
    <ServicesContext value={{ serverUrl: "" }}>
      <QueryClientProvider client={mockAccount.queryClient}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Explore" component={Explore} />
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </ServicesContext>,
  );
  expect(await screen.findAllByLabelText(/^Like/)).toHaveLength(3);
  const drawn = jest.mocked(PublicPhoto).mockClear();

  fireEvent.press(screen.getByLabelText("Like, 10 likes"));
  await screen.findByLabelText("Unlike, 11 likes");
  expect(drawn.mock.calls.map(([{ photoKey }]) => photoKey)).toEqual(["photo 1"]);
});

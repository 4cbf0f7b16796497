import { useAppNavigation } from "../../navigation/types";
import { usePostsLeft } from "../../services/collection/hooks";

/** Leaves the form for Car Detail, with the Paywall over it if the save found no post left. */
export function useShowSavedCar(): (id: string, save: { usesPost: boolean }) => void {
  const navigation = useAppNavigation();
  const postsLeft = usePostsLeft();
  return (id, { usesPost }) => {
    const beneath = navigation.getState().routes.at(-2);
    const cameFromCar =
      beneath?.name === "CarDetail" && (beneath.params as { id: string }).id === id;
    if (cameFromCar) navigation.goBack();
    else navigation.replace("CarDetail", { id });
    if (usesPost && postsLeft === 0) navigation.navigate("Paywall");
  };
}

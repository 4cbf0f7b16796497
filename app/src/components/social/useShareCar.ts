import { carTitle, type Car } from "@shelfpark/contract";
import { useServices } from "../../services/appServices";
import { shareLink } from "../../services/platform/shareLink";
import { useToast } from "../Toast";

type SharedCar = Pick<Car, "id" | "make" | "model">;

export function useShareCar(): (car: SharedCar) => Promise<void> {
  const { serverUrl } = useServices();
  const toast = useToast();
  return async (car) => {
    try {
      const outcome = await shareLink(
        `${carTitle(car)} on Shelfpark`,
        `${serverUrl}/app/cars/${car.id}`,
      );
      if (outcome === "copied") toast.show("Link copied");
    } catch (error) {
      toast.showError(error);
    }
  };
}

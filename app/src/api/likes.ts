import { routes, type Car } from "@shelfpark/contract";
import { useAccount } from "../services/account";
import { updateCachedCar } from "./cars";
import { flip } from "./toggles";

function withLike(car: Car, liked: boolean): Car {
  return car.liked === liked ? car : { ...car, liked, likeCount: car.likeCount + (liked ? 1 : -1) };
}

export function useFlipLike(): (car: Pick<Car, "id" | "liked">) => Promise<void> {
  const { api, queryClient } = useAccount();
  return ({ id, liked }) =>
    flip(queryClient, {
      key: `like ${id}`,
      isOn: liked,
      show: (isOn) => updateCachedCar(queryClient, id, (car) => withLike(car, isOn)),
      send: (isOn) => api.call(isOn ? routes.likeCar : routes.unlikeCar, { params: { id } }),
    });
}

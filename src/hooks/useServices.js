import { useContext } from "react";
import { ServicesContext } from "@/providers/contexts";

export function useServices() {
  return useContext(ServicesContext);
}

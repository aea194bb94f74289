import { createContext } from "react";

export const ServicesContext = createContext(null);
export const CalendarContext = createContext(null);
export const NowContext = createContext(null);
export const CurrentToastContext = createContext(null);
export const ToastActionsContext = createContext(null);

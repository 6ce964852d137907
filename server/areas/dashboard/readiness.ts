import type { Endpoint } from "../../http/endpoint";

export const readinessEndpoints: Endpoint[] = [];

import type { Endpoint } from "../../http/endpoint";

export const uploadEndpoints: Endpoint[] = [];

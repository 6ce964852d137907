import type { z } from "zod/v3";

export type Access = "anyone" | "member" | "admin";

/** One call of the API. The server's handlers, the app's calls and the OpenAPI document all read this. */
export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Below /api, with :name for each entry of `params`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.AnyZodObject;
  query?: z.AnyZodObject;
  body?: z.ZodTypeAny;
  /** The body is multipart, with one part named `file`. */
  upload?: true;
  /** The JSON body may reach the bulk size limit. */
  bulk?: true;
  /** Without an output or `download`, the reply is 204. */
  output?: z.ZodTypeAny;
  /** The reply is a CSV file. */
  download?: true;
  status?: 201;
}

type Part = "params" | "query" | "body";

/** A part of the request, as the handler receives it. */
export type Parsed<R extends Route, P extends Part> = R[P] extends z.ZodTypeAny ? z.output<R[P]> : undefined;

type Sent<R extends Route, P extends Part> = R[P] extends z.ZodTypeAny
  ? object extends z.input<R[P]>
    ? { [K in P]?: z.input<R[P]> }
    : { [K in P]: z.input<R[P]> }
  : unknown;

/** What a caller supplies. */
export type RouteInput<R extends Route> = Sent<R, "params"> &
  Sent<R, "query"> &
  Sent<R, "body"> &
  (R["upload"] extends true ? { form: FormData } : unknown);

/** What a caller receives. */
export type RouteOutput<R extends Route> = R["output"] extends z.ZodTypeAny
  ? z.output<R["output"]>
  : R["download"] extends true
    ? string
    : void;

export function route<const R extends Route>(definition: R): R {
  return definition;
}

import { expect, test } from "vitest";
import { contentRoutes } from "@shared/routes/content";
import { serverForTests } from "@testing/serverInProcess";

const server = serverForTests();

test.each([
  [151.21, -33.87, "look swapped: try -33.87, 151.21"],
  [33.87, 151.21, "missing its minus sign: try -33.87, 151.21"],
  [-36.85, 174.76, "is outside Australia"],
])("a centre at %f, %f is refused, with the likely cause", async (lat, lng, cause) => {
  await expect(server.publish.centre({ lat, lng })).rejects.toMatchObject({
    status: 422,
    fields: { lat: expect.stringContaining(cause) },
  });
  expect((await server.guest(contentRoutes.centres)).items).toEqual([]);
});

import fs from "node:fs";

/** Finishes the page that Expo exported: adds tags to its head, and takes the common chunk off the critical path. */
export function finishPage(folder: string, headTags: string): void {
  const file = `${folder}/index.html`;
  const page = fs.readFileSync(file, "utf8");
  const [commonTag, commonPath] = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/.exec(page) ?? [];
  if (!commonTag)
    throw new Error("Expo's page no longer loads a common chunk; scripts/build/page.ts needs updating.");
  fs.writeFileSync(
    file,
    page
      .replace(commonTag, "")
      .replace("</head>", `<meta name="common-code" content="${commonPath}">${headTags}</head>`),
  );
}

import type { ReactElement } from "react";
import type { ImportedCentre, Preview, SheetChoices } from "@shared/schemas/importPreview";
import { exportCentres, previewCentres, saveCentresTemplate } from "@/queries/imports";
import { AdminOnly } from "../AdminOnly";
import { Downloads } from "./Downloads";
import { ImportScreen } from "./ImportScreen";
import { CENTRES } from "./subjects";
import { usePreview } from "./usePreview";

const TITLE = "Import centres";

export function ImportCentresScreen(): ReactElement {
  const session = usePreview<SheetChoices, Preview<ImportedCentre>>();
  return (
    <AdminOnly title={TITLE}>
      <ImportScreen
        title={TITLE}
        hint="CSV, TSV or Excel (.xlsx), with a row for each centre: Name, State, Suburb, Address, Latitude and Longitude, and if you have them, Kind, Friday time and Phone. With only addresses, add a Coordinates column: right-click each place in Google Maps, and copy the two numbers at the top."
        subject={CENTRES}
        session={session}
        onFile={(name, file) => session.open(name, (choices) => previewCentres(file, choices))}
        downloads={<Downloads onExport={exportCentres} onTemplate={saveCentresTemplate} />}
      />
    </AdminOnly>
  );
}

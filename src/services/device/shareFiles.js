import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

const FILE_TYPES = {
  ".csv": { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  ".json": { mimeType: "application/json", UTI: "public.json" },
  ".pdf": { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
};
// In points. iOS takes its margins from this option, and Android from the page's @page rule.
const IOS_PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

const getExportDirectory = () => new Directory(Paths.cache, "exports");

/** The receiving app may read a file after the share sheet closes, so it stays until the next export or sign-out. */
export function deleteSharedFiles() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

async function shareFile(fileName, writeFile) {
  deleteSharedFiles();
  getExportDirectory().create();
  const file = new File(getExportDirectory(), fileName);
  await writeFile(file);
  await shareAsync(file.uri, FILE_TYPES[file.extension]);
}

export function shareTextFile({ fileName, text }) {
  return shareFile(fileName, (file) => file.write(text));
}

export async function sharePdf({ fileName, html }) {
  const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
  await shareFile(fileName, (file) => new File(uri).move(file));
}

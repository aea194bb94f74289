import { formatAge, formatWeight, SEX_LABELS } from "@/features/dogs/dogProfile";
import { DISCLAIMER_TEXT } from "@/features/health/disclaimer";
import { LIGHT_COLORS as colors } from "@/theme/colors";
import { joinDetails } from "@/utils/text";
import { getSummarySections } from "./getSummarySections";
import { html } from "./html";

const STYLE = html`<style>
  @page {
    margin: 14mm;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    font:
      13px/1.4 -apple-system,
      Roboto,
      Inter,
      sans-serif;
    color: ${colors.text};
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    align-items: center;
    gap: 16px;
    padding: 20px;
    border-radius: 18px;
    background: ${colors.primaryContainer};
  }
  img {
    width: 76px;
    height: 76px;
    border-radius: 50%;
    object-fit: cover;
  }
  h1 {
    font-size: 28px;
    font-weight: 800;
    line-height: 1.2;
  }
  h2 {
    margin-top: 22px;
    font-size: 17px;
  }
  h2,
  .caption {
    break-after: avoid;
  }
  .brand,
  th {
    font-size: 10px;
    font-weight: 700;
    letter-spacing: 0.5px;
    text-transform: uppercase;
    color: ${colors.primary};
  }
  .caption,
  .muted {
    color: ${colors.textSecondary};
  }
  .disclaimer {
    margin-top: 10px;
    color: ${colors.primary};
  }
  .figures {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 8px;
    margin-top: 8px;
  }
  .figure {
    padding: 10px 14px;
    border-radius: 12px;
    background: ${colors.background};
  }
  .figure strong {
    font-size: 20px;
  }
  table {
    width: 100%;
    margin-top: 4px;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 6px 10px 6px 0;
    border-bottom: 1px solid ${colors.border};
    text-align: left;
    vertical-align: top;
  }
  th:nth-child(-n + 2) {
    width: 24%;
  }
  td {
    white-space: pre-wrap;
  }
  tr,
  .figure {
    break-inside: avoid;
  }
</style>`;

function renderFigure({ label, value }) {
  return html`<div class="figure">
    <strong>${value}</strong>
    <p class="muted">${label}</p>
  </div>`;
}

function renderTable(columns, rows) {
  const renderRow = (cells) =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${columns.map((column) => html`<th>${column}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

function renderSection({ title, caption, figures = [], columns, rows = [] }) {
  return html`<h2>${title}</h2>
    ${caption && html`<p class="caption">${caption}</p>`}
    ${figures.length > 0 && html`<div class="figures">${figures.map(renderFigure)}</div>`}
    ${rows.length > 0 && renderTable(columns, rows)}
    ${figures.length + rows.length === 0 && html`<p class="muted">None recorded.</p>`}`;
}

/** The page that becomes the summary PDF. `source` is selectSummarySource's result plus the calendar, weightUnit and now. */
export function buildSummaryHtml(source) {
  const { dog, photo, today, formatter, weightUnit } = source;
  const profileText = joinDetails([
    dog.breed,
    dog.sex !== "unknown" && SEX_LABELS[dog.sex],
    dog.birthDate &&
      `Born ${formatter.formatDate(dog.birthDate, "withYear")} (${formatAge(dog.birthDate, today.date)})`,
    formatWeight(dog.weightKg, weightUnit, formatter),
  ]);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${dog.name}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          ${photo && html`<img alt="" src="data:image/jpeg;base64,${photo}" />`}
          <div>
            <p class="brand">Wagday summary · ${formatter.formatDate(today.date, "withYear")}</p>
            <h1>${dog.name}</h1>
            <p>${profileText}</p>
          </div>
        </header>
        <p class="disclaimer">Entered by the dog’s household. ${DISCLAIMER_TEXT}</p>
        ${getSummarySections(source).map(renderSection)}
      </body>
    </html>`.text;
}

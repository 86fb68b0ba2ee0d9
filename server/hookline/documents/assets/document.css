/* Static files: WeasyPrint instantiates a variable font again for each document. */
@font-face {
  font-family: Outfit;
  font-weight: 400;
  src: url("asset:Outfit-Regular.ttf");
}
@font-face {
  font-family: Outfit;
  font-weight: 600;
  src: url("asset:Outfit-SemiBold.ttf");
}
@font-face {
  font-family: Outfit;
  font-weight: 700;
  src: url("asset:Outfit-Bold.ttf");
}

/* Its zero is slashed, so a plate or VIN cannot be misread. */
@font-face {
  font-family: "DM Mono";
  src: url("asset:DMMono-Medium.ttf");
}

:root {
  --ink: #111111;
  --secondary-ink: #5a5852;
  --surface: #f5f4f0;
  --inset-background: #eceae4;
  --border: #d0cec6;
  --accent: #f5b95f;
  color: var(--ink);
  /* Pango takes a character that these fonts lack from any system font. */
  font:
    10pt/1.35 Outfit,
    "Noto Sans",
    "Noto Sans Arabic",
    "Noto Sans Hebrew",
    Symbola,
    sans-serif;
  font-variant-ligatures: no-common-ligatures;
  overflow-wrap: break-word;
  text-align: left;
  orphans: 3;
  widows: 3;
}

@page {
  size: letter;
  margin: 44pt 44pt 48pt;

  @bottom-left {
    content: string(page-footer);
    width: 454pt;
    margin-top: 6pt;
    padding-top: 6pt;
    border-top: 0.75pt solid var(--border);
    color: var(--secondary-ink);
    font-size: 8pt;
    vertical-align: top;
    word-break: break-all;
  }

  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    width: 70pt;
    margin-top: 6pt;
    padding-top: 6pt;
    border-top: 0.75pt solid var(--border);
    color: var(--secondary-ink);
    font-size: 8pt;
    vertical-align: top;
  }
}

body,
h1,
h2,
p,
ul,
figure {
  margin: 0;
}

.neutral {
  --foreground: #5a5852;
  --background: #e2e0da;
}
.success {
  --foreground: #14662f;
  --background: #d6eada;
}
.warning {
  --foreground: #8f4a00;
  --background: #f5e3c8;
}
.danger {
  --foreground: #b01c1c;
  --background: #f5dad6;
}

h1 {
  font-size: 24pt;
}
h2 {
  font-size: 13pt;
}
.value {
  color: var(--ink);
  font-size: 10.5pt;
  font-weight: 600;
}
.detail {
  color: var(--secondary-ink);
  font-size: 9.5pt;
}
.caption {
  color: var(--secondary-ink);
  font-size: 8pt;
}
.label {
  color: var(--secondary-ink);
  font-size: 7pt;
  font-weight: 700;
  line-height: 1.7;
  letter-spacing: 0.1em;
  text-transform: uppercase;
  break-after: avoid;
}
.identifier,
.checksum {
  font-family: "DM Mono", "Noto Sans", monospace;
}
.identifier {
  font-size: 11pt;
}
.checksum {
  font-size: 6.5pt;
  white-space: pre;
}
.paragraph {
  min-height: 1.35em;
  text-align: start;
}

.letterhead {
  display: flex;
  align-items: center;
  gap: 10pt;
  padding: 18pt;
  border-radius: 12pt;
  background: var(--ink);
  color: var(--border);
  font-size: 8.5pt;
  string-set: page-footer attr(data-page-footer);
}
.letterhead .company {
  flex: 1;
  min-width: 0;
}
.letterhead .reference {
  flex: none;
  width: 190pt;
  text-align: right;
}
.letterhead .name,
.letterhead .case-number {
  color: white;
  font-size: 17pt;
  font-weight: 700;
}
.letterhead .label {
  color: var(--accent);
  font-size: inherit;
}

/* Moves the preceding block with it, so that it is never alone on the last page. */
footer {
  margin-top: 26pt;
  break-before: avoid;
  break-inside: avoid;
}

.asset {
  display: flex;
  align-items: center;
  gap: 20pt;
  margin-top: 16pt;
}
.asset h1 {
  flex: 1;
  min-width: 0;
}
.asset .pill {
  font-size: 10pt;
}

.heading {
  margin-top: 18pt;
  padding-bottom: 5pt;
  border-bottom: 0.75pt solid var(--border);
  break-inside: avoid;
  break-after: avoid;
}
.heading .caption {
  margin-top: -14pt;
  line-height: 14pt;
  text-align: right;
}

.fields {
  display: flex;
  margin-top: 10pt;
  break-inside: avoid;
}
.field {
  flex-basis: 0;
  min-width: 0;
}
.field p {
  margin-right: 9pt;
}
.inset,
.blank {
  gap: 10pt;
}
.inset .field {
  padding: 9pt 0 9pt 9pt;
  border-radius: 8pt;
  background: var(--inset-background);
}
.inset + .fields {
  margin-top: 20pt;
}
.blank .field {
  margin-top: 34pt;
  padding-top: 4pt;
  border-top: 0.75pt solid var(--border);
}
/* Keeps a signature on the page of the items for which it stands. */
.disposition {
  break-inside: avoid;
}

.readings,
.replacement {
  break-after: avoid;
}

.pill {
  flex: none;
  padding: 0 1em;
  border-radius: 1em;
  background: var(--background);
  color: var(--foreground);
  font-size: 8pt;
  font-weight: 600;
  line-height: 2;
  white-space: nowrap;
}

.notice {
  margin-top: 10pt;
  padding: 9pt;
  border-radius: 8pt;
  background: var(--background);
  color: var(--foreground);
  font-size: 9.5pt;
  break-inside: avoid;
}

.notes {
  margin-top: 16pt;
}

ul {
  padding-left: 14pt;
}
li::marker {
  content: "•\2002";
  font-weight: 700;
  font-size: 14pt;
  line-height: 13pt;
}
li,
.row {
  margin-top: 8pt;
}
.row header {
  break-inside: avoid;
  break-after: avoid;
}
.row > .detail {
  break-before: avoid;
}
.row bdi {
  white-space: pre-line;
}

.event time {
  display: inline-block;
  width: 154pt;
}
.event .dot {
  display: inline-block;
  width: 5pt;
  height: 5pt;
  margin-right: 8pt;
  border: 3.5pt solid var(--background);
  border-radius: 50%;
  background: var(--foreground) padding-box;
  vertical-align: -2pt;
}
.event > p {
  margin-left: 178pt;
}

.marker {
  width: 15pt;
  border-radius: 50%;
  background: var(--foreground);
  color: white;
  font-size: 8pt;
  font-weight: 700;
  line-height: 15pt;
  text-align: center;
}

.damage header {
  display: flex;
  align-items: flex-start;
  gap: 9pt;
}
.damage .value {
  flex: 1;
  min-width: 0;
}
.damage > p {
  margin: -2pt 76pt 0 24pt;
}

/* Not a flex container, which WeasyPrint splits across pages. */
.diagram {
  text-align: center;
  white-space: nowrap;
  margin-top: 10pt;
  padding: 10pt 0;
  border-radius: 8pt;
  background: var(--surface);
  break-inside: avoid;
  break-after: avoid;
}
.diagram .label {
  width: 60pt;
}
.diagram > * {
  display: inline-block;
  vertical-align: middle;
}
.diagram figure {
  position: relative;
}
.diagram .marker {
  position: absolute;
  margin: -8.5pt;
  border: 1pt solid white;
  background-clip: padding-box;
}

/* Evidence is never cropped. */
img {
  display: block;
  width: 100%;
  object-fit: contain;
}

/* The negative margins cancel the border spacing at the table's edges. */
.images {
  width: 544pt;
  margin: 10pt -10pt 0;
  border-spacing: 10pt 0;
  table-layout: fixed;
  break-inside: avoid;
}
.images td {
  padding: 0;
}
.images .caption {
  padding: 5pt 0;
  vertical-align: top;
}
.placeholder {
  height: 94pt;
  background: var(--background);
  color: var(--foreground);
  font-size: 9.5pt;
  font-weight: 600;
  text-align: center;
}
.photos .frame {
  background: var(--surface);
}
.photos img {
  max-height: 224pt;
}
.signatures img,
.signatures .placeholder {
  height: 72pt;
}

.verdict {
  margin: 12pt 0 4pt;
  padding: 10pt 12pt;
  border-radius: 8pt;
  background: var(--background);
  font-size: 9.5pt;
}
.verdict h2,
.verdict .label {
  color: var(--foreground);
}
.verdict h2 ~ .label {
  margin-top: 5pt;
}
.verdict li {
  margin-top: 0;
}

.checks {
  padding: 4pt 0;
  border-bottom: 0.75pt solid var(--border);
  break-inside: avoid;
}
.checks + h3 {
  margin: 6pt 0 0;
  font-size: 10.5pt;
  break-after: avoid;
}
.check {
  padding: 1.5pt 0 1.5pt 134pt;
}
.check .label {
  margin: 0 0 -14pt -134pt;
  line-height: 14pt;
}
.check:not(.neutral) .value {
  color: var(--foreground);
}

.history {
  break-before: page;
}

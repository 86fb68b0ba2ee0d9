/*
 * For a #10 envelope with a standard window: 4.5 by 1.125 in, 0.875 in from its left edge
 * and 0.5 in from its bottom. The folded sheet slides inside it, so the whole top third
 * holds only the addresses, and the recipient is where the window always is: 0.875 to
 * 4.375 in from the sheet's left edge, and 2.5 to 3.167 in from its top.
 */
@page {
  margin: 0.5in 1in 48pt;

  @bottom-left {
    width: 6.5in;
  }

  /* The page counter would run through a whole batch. */
  @bottom-right {
    content: none;
  }
}

article {
  break-before: page;
}

/* Its bottom border marks the first fold. */
.envelope-panel {
  position: relative;
  height: 3.167in;
  margin-bottom: 18pt;
  border-bottom: 0.5pt solid var(--border);
  string-set: page-footer attr(data-page-footer);
  bookmark-level: 1;
  bookmark-label: attr(data-page-footer);
}

address {
  position: absolute;
  width: 3.3in;
  font-size: 10pt;
  font-style: normal;
  line-height: 1.12;
}
address.long {
  font-size: 8pt;
}
.sender {
  top: 0.27in;
}
.recipient {
  top: 2.03in;
}

h1 {
  font-size: 20pt;
}
h1,
h2 {
  bookmark-level: none;
}

dl {
  margin: 6pt 0 0;
}
dt {
  margin-top: 7pt;
  color: var(--secondary-ink);
  break-after: avoid;
}
dd {
  margin: -14pt 0 0 1.7in;
  break-inside: avoid;
}
.identifiers {
  margin-top: 0;
}
.identifier {
  font-size: 10pt;
}

.heading + .detail {
  margin-top: 4pt;
  break-after: avoid;
}
.item {
  margin-top: 4pt;
}

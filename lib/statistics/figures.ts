/** The labels and formats of the figures. The server supplies their definitions. */
import {
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from "date-fns/constants";
import round from "lodash/round";

import type { Schemas } from "@/lib/api/types";
import { formatCount, formatNumber, joinDetails } from "@/lib/format/text";

export type Figures = Schemas["Figures"];
export type FigureName = keyof Figures;

interface FigureFormat {
  label: string;
  /** What one sample is, in the singular. */
  sampleNoun: string;
  formatValue(value: number): string;
  /** A ratio's label for a sample of value 1. */
  metLabel?: string;
  /** The label for a sample of `missed_count`. */
  missedLabel?: string;
  isMedian?: boolean;
}

/** Only an exact 0 or 1 is shown as 0% or 100%. */
function formatRatio(ratio: number): string {
  const percent = Math.round(ratio * 100);
  if (percent === 0 && ratio > 0) return "<1%";
  return percent === 100 && ratio < 1 ? ">99%" : `${percent}%`;
}

function formatDays(seconds: number): string {
  return `${(seconds / secondsInDay).toFixed(1)} d`;
}

function formatElapsedTime(seconds: number): string {
  if (seconds < 2 * secondsInMinute) return `${Math.round(seconds)} s`;
  if (seconds < 2 * secondsInHour)
    return `${Math.round(seconds / secondsInMinute)} min`;
  return seconds < 2 * secondsInDay
    ? `${round(seconds / secondsInHour, 1)} h`
    : formatDays(seconds);
}

export const FIGURE_FORMATS: Record<FigureName, FigureFormat> = {
  received: {
    label: "Received",
    sampleNoun: "order",
    formatValue: formatNumber,
  },
  recovered: {
    label: "Recovered",
    sampleNoun: "order",
    formatValue: formatNumber,
  },
  recovery_rate: {
    label: "Recovery rate",
    sampleNoun: "order",
    formatValue: formatRatio,
    metLabel: "Recovered",
    missedLabel: "Not recovered",
  },
  time_to_recover: {
    label: "Median days to recover",
    sampleNoun: "order",
    formatValue: formatDays,
    isMedian: true,
  },
  time_to_first_attempt: {
    label: "Time to first attempt",
    sampleNoun: "order",
    formatValue: formatElapsedTime,
    missedLabel: "Not attempted",
    isMedian: true,
  },
  updates_on_time: {
    label: "Updates on time",
    sampleNoun: "update",
    formatValue: formatRatio,
    metLabel: "On time",
    missedLabel: "Late",
  },
  tows_confirmed: {
    label: "Tows confirmed beforehand",
    sampleNoun: "tow",
    formatValue: formatRatio,
    metLabel: "Confirmed",
    missedLabel: "Not confirmed",
  },
  time_to_acknowledge: {
    label: "Time to acknowledge a hold",
    sampleNoun: "alert",
    formatValue: formatElapsedTime,
    missedLabel: "Not acknowledged",
    isMedian: true,
  },
};

export function isFigureName(name: string): name is FigureName {
  return Object.keys(FIGURE_FORMATS).includes(name);
}

export const FIGURE_NAMES = Object.keys(FIGURE_FORMATS).filter(isFigureName);

export function formatFigure(figures: Figures, name: FigureName): string {
  const { value } = figures[name];
  return value === null ? "–" : FIGURE_FORMATS[name].formatValue(value);
}

/** "120 updates · 3 late" */
export function describeSampleCounts(
  figures: Figures,
  name: FigureName,
): string | null {
  const { sample_count, missed_count } = figures[name];
  const { sampleNoun, missedLabel, metLabel, isMedian } = FIGURE_FORMATS[name];
  // The value of a count already is its sample count.
  if (!metLabel && !isMedian) return null;
  return joinDetails(
    formatCount(sample_count, sampleNoun),
    missed_count > 0 &&
      `${formatNumber(missed_count)} ${missedLabel?.toLowerCase()}`,
  );
}

/** "41% recovery rate · 98% of updates on time". Without updates, the received count. */
export function summarizeFigures(figures: Figures): string {
  return joinDetails(
    figures.recovery_rate.value !== null &&
      `${formatFigure(figures, "recovery_rate")} recovery rate`,
    figures.updates_on_time.value === null
      ? `${formatFigure(figures, "received")} received`
      : `${formatFigure(figures, "updates_on_time")} of updates on time`,
  );
}

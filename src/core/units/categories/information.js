import { defineUnit } from "../defineUnit.js";

const BYTE = 8;

export const DATA = {
  id: "data",
  name: "Data",
  icon: "server-outline",
  keywords: "storage memory file",
  commonUnitIds: ["gigabyte", "megabyte", "gibibyte", "gigabit", "mebibyte", "terabyte", "kilobyte"],
  units: [
    defineUnit("bit", "Bits", "bit", 1),
    defineUnit("kilobit", "Kilobits", "kbit", 1e3),
    defineUnit("megabit", "Megabits", "Mbit", 1e6),
    defineUnit("gigabit", "Gigabits", "Gbit", 1e9),
    defineUnit("terabit", "Terabits", "Tbit", 1e12),
    defineUnit("byte", "Bytes", "B", BYTE),
    defineUnit("kilobyte", "Kilobytes", "kB", 1e3 * BYTE),
    defineUnit("megabyte", "Megabytes", "MB", 1e6 * BYTE),
    defineUnit("gigabyte", "Gigabytes", "GB", 1e9 * BYTE),
    defineUnit("terabyte", "Terabytes", "TB", 1e12 * BYTE),
    defineUnit("petabyte", "Petabytes", "PB", 1e15 * BYTE),
    defineUnit("kibibyte", "Kibibytes", "KiB", 2 ** 10 * BYTE),
    defineUnit("mebibyte", "Mebibytes", "MiB", 2 ** 20 * BYTE),
    defineUnit("gibibyte", "Gibibytes", "GiB", 2 ** 30 * BYTE),
    defineUnit("tebibyte", "Tebibytes", "TiB", 2 ** 40 * BYTE),
    defineUnit("pebibyte", "Pebibytes", "PiB", 2 ** 50 * BYTE),
  ],
};

export const DATA_RATE = {
  id: "dataRate",
  name: "Data rate",
  icon: "wifi-outline",
  keywords: "bandwidth",
  commonUnitIds: [
    "megabit-per-second",
    "megabyte-per-second",
    "kilobit-per-second",
    "kilobyte-per-second",
    "mebibyte-per-second",
    "gigabit-per-second",
  ],
  units: [
    defineUnit("bit-per-second", "Bits per second", "bit/s", 1),
    defineUnit("kilobit-per-second", "Kilobits per second", "kbit/s", 1e3),
    defineUnit("megabit-per-second", "Megabits per second", "Mbit/s", 1e6),
    defineUnit("gigabit-per-second", "Gigabits per second", "Gbit/s", 1e9),
    defineUnit("byte-per-second", "Bytes per second", "B/s", BYTE),
    defineUnit("kilobyte-per-second", "Kilobytes per second", "kB/s", 1e3 * BYTE),
    defineUnit("megabyte-per-second", "Megabytes per second", "MB/s", 1e6 * BYTE),
    defineUnit("gigabyte-per-second", "Gigabytes per second", "GB/s", 1e9 * BYTE),
    defineUnit("kibibyte-per-second", "Kibibytes per second", "KiB/s", 2 ** 10 * BYTE),
    defineUnit("mebibyte-per-second", "Mebibytes per second", "MiB/s", 2 ** 20 * BYTE),
  ],
};

export const RATIO = {
  id: "ratio",
  name: "Ratio",
  icon: "pie-chart-outline",
  keywords: "concentration proportion",
  commonUnitIds: ["percent", "part-per-million", "per-mille", "decimal-fraction", "basis-point"],
  units: [
    defineUnit("decimal-fraction", "Decimal fraction", "×", 1),
    defineUnit("percent", "Percent", "%", 1e-2),
    defineUnit("per-mille", "Per mille", "‰", 1e-3),
    defineUnit("basis-point", "Basis points", "bp", 1e-4),
    defineUnit("part-per-million", "Parts per million", "ppm", 1e-6),
    defineUnit("part-per-billion", "Parts per billion", "ppb", 1e-9),
  ],
};

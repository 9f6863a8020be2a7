export class PrinterNotPairedError extends Error {}

export class PrinterUnreachableError extends Error {}

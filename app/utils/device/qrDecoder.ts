/** A phone's camera reads QR codes by itself. */
export function prepareQrDecoder(): void {}

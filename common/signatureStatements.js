// The app shows these statements and the server stores them with each signature. An installed
// app keeps showing its own copy, so a changed statement needs a version field in the request.

// 49 CFR 390.32(d) requires proof of consent to electronic records and signatures.
const ELECTRONIC_CONSENT = 'I agree to sign electronically, with my typed name as my signature.';

export const DRIVER_STATEMENT = `I certify that I inspected this vehicle and that this report lists every defect I found. ${ELECTRONIC_CONSENT}`;

export const RESOLUTION_STATEMENTS = {
  repaired: `I certify for the carrier that this defect has been repaired. ${ELECTRONIC_CONSENT}`,
  repair_unnecessary: `I certify for the carrier that this defect needs no repair for the vehicle to operate safely. ${ELECTRONIC_CONSENT}`,
};

export const ACKNOWLEDGMENT_STATEMENT = `I have reviewed each resolved defect and the carrier's certification that it was repaired or needs no repair. ${ELECTRONIC_CONSENT}`;

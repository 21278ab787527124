import { expandPhrases, splitPhrases } from './splitPhrases';

// The tokenizer reads `#` as `no`.
const NUMBER_TEMPLATES = '* no, * number, * num';

/** Labels that introduce a value other than a date, by the field that they fill. */
export const FIELD_LABELS = {
  certificateNo: expandPhrases(
    NUMBER_TEMPLATES,
    `certificate, cert, certificate serial, certificate reference, cover note, certificate policy,
    certificate of insurance, certificate of motor insurance, certificate of fitness,
    certificate of registration, insurance certificate, fitness certificate,
    registration certificate`,
  ),
  plate: [
    ...expandPhrases(
      NUMBER_TEMPLATES,
      `plate, reg plate, registration plate, licence plate, license plate, registration, reg, regn,
      vehicle, tag, index mark and registration, index mark registration, registration mark and,
      registration mark`,
    ),
    ...splitPhrases(`plate, reg plate, registration plate, licence plate, license plate,
      number plate, registration mark, reg mark, index mark, vrm`),
  ],
  chassisNo: [
    ...expandPhrases(`*, ${NUMBER_TEMPLATES}`, 'chassis, vin, vin chassis, chassis vin'),
    ...expandPhrases(NUMBER_TEMPLATES, 'vehicle identification, vehicle id, frame'),
  ],
  mvId: expandPhrases(`*, ${NUMBER_TEMPLATES}`, 'mvid, motor vehicle id'),
  make: splitPhrases("make, make of vehicle, manufacturer, maker, maker's name"),
  model: splitPhrases('model, model mfg type, model type, model variant, model name'),
  year: splitPhrases(`year, yr, year of manufacture, year of mfg, year of make, mfg year, mfg yr,
    manufacture year, manufacturing year, model year`),
  colour: splitPhrases('colour, color, colours, body colour, body color'),
  description: splitPhrases(`make model, make and model, make model variant, year make model,
    year make and model, year make, make model year, vehicle description, description of vehicle,
    insured vehicle`),
  // These two fill no field. They mark the dates beside them as a company's or a policy's.
  licence: expandPhrases(
    '* registration no, * registration number, * reg no, * regn no',
    'gst, vat, company, co, business, irda, irdai',
  ),
  insurance: [...expandPhrases(NUMBER_TEMPLATES, 'policy'), 'insurer', 'insurance company'],
  // These fill no field. They end the value before them and identify header rows.
  ignored: [
    ...expandPhrases(
      NUMBER_TEMPLATES,
      `engine, motor or engine, s permit, mvr, serial, reference, ref, receipt, invoice,
      customer, client, account, phone, telephone, mobile, contact, company, naic, title, control,
      trailer chassis, trailer registration, taxpayer registration, tax registration`,
    ),
    ...splitPhrases(`name, address, owner, owner's name, owner's address, owner trn, trn, insured,
      named insured, policyholder, name of policyholder, company, agent,
      agency, broker, premium, excess, deductible, issuing office, issuing authority, issued by,
      issued to, place of issue, examiner, odometer, odometer reading, mileage, engine, body,
      body type, body style, type of body, type, class, fuel, fuel type, seats, seating,
      seating capacity, cubic capacity, cc rating, weight, variant, status, amount, fee, total,
      customer service, hire purchase`),
  ],
};

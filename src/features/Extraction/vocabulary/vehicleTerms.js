import { splitPhrases } from './splitPhrases';

// A name precedes any shorter name that is its prefix.
export const MAKES = splitPhrases(`acura, alfa romeo, ashok leyland, audi, baic, bajaj, bmw, buick,
  byd, cadillac, changan, chery, chevrolet, chrysler, citroen, dacia, daewoo, daf, daihatsu, datsun,
  dodge, fiat, ford, foton, freightliner, geely, gmc, great wall, gwm, harley davidson, haval, hero,
  hino, holden, honda, hyundai, infiniti, isuzu, iveco, jac, jaguar, jeep, jetour, kawasaki, kia,
  land rover, lexus, leyland, lincoln, mack, mahindra, maruti suzuki, maruti, mazda, mercedes benz,
  mercedes, mg, mini, mitsubishi, nissan, opel, perodua, peugeot, porsche, proton, ram, renault,
  royal enfield, scania, shacman, sinotruk, skoda, ssangyong, subaru, suzuki, tata, tesla, toyota,
  tvs, vauxhall, volkswagen, volvo, vw, yamaha`);

export const COLOURS = splitPhrases(`aqua, beige, black, blue, bronze, brown, burgundy, champagne,
  charcoal, copper, cream, gold, graphite, gray, green, grey, gunmetal, ivory, maroon, multicolour,
  navy, orange, pearl, pink, purple, red, silver, tan, teal, turquoise, violet, white, wine, yellow`);

export const COLOUR_MODIFIERS = splitPhrases(
  'bright, dark, deep, light, matte, metallic, off, sky',
);

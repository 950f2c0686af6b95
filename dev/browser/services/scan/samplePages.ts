export interface SamplePage {
  sender: string;
  color: string;
  title: string;
  paragraphs: string[];
  /** The last row is printed in bold. */
  tableRows: [label: string, value: string][];
  footer: string;
  angleDegrees: number;
}

export const SAMPLE_PAGES: [SamplePage, ...SamplePage[]] = [
  {
    sender: 'Muster Tischlerei GmbH',
    color: '#1F5C4A',
    title: 'Rechnung 2026-0412',
    paragraphs: [
      'Vielen Dank für Ihren Auftrag. Für die Einrichtung Ihres Besprechungsraums verrechnen wir die unten angeführten Leistungen.',
      'Der Rechnungsbetrag ist binnen 14 Tagen ohne Abzug zu bezahlen. Die Ware bleibt bis zur vollständigen Bezahlung unser Eigentum.',
    ],
    tableRows: [
      ['Konferenztisch aus Eiche', '1.850,00 €'],
      ['Wandregal nach Maß', '640,00 €'],
      ['Lieferung und Montage', '210,00 €'],
      ['Umsatzsteuer 20 %', '540,00 €'],
      ['Gesamtbetrag', '3.240,00 €'],
    ],
    footer: 'Musterstraße 12, 1070 Wien',
    angleDegrees: -2.5,
  },
  {
    sender: 'Example Appliances Ltd',
    color: '#24457F',
    title: 'Warranty certificate',
    paragraphs: [
      'The warranty for the espresso machine lasts 36 months from the date of purchase.',
      'It covers parts, labour and collection from your office. Damage from limescale is excluded, so please descale the boiler every eight weeks.',
      'Keep this certificate together with your receipt.',
    ],
    tableRows: [
      ['Model', 'Barista 400'],
      ['Serial number', '7731 2048'],
      ['Date of purchase', '3 November 2026'],
      ['Price', '€ 1,190.00'],
    ],
    footer: 'service@example.com',
    angleDegrees: 2,
  },
  {
    sender: 'Muster Hausverwaltung',
    color: '#8A3324',
    title: 'Ablesung der Zähler',
    paragraphs: [
      'Die jährliche Ablesung der Zähler findet am 18. Februar zwischen 8 und 12 Uhr statt. Bitte halten Sie den Zugang zu allen Heizkörpern frei.',
      'Falls Sie verhindert sind, vereinbaren Sie bitte spätestens drei Tage vorher einen Ersatztermin.',
    ],
    tableRows: [
      ['Heizung im Vorjahr', '1.412,60 €'],
      ['Warmwasser im Vorjahr', '388,20 €'],
      ['Kaltwasser im Vorjahr', '164,90 €'],
      ['Summe', '1.965,70 €'],
    ],
    footer: 'Musterplatz 3, 1040 Wien',
    angleDegrees: -1,
  },
];

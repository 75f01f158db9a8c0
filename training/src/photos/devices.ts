import { drawBody, drawLabel, drawNumber, drawPanel, type Finish, type Label } from './markup.js';

interface MonitorDisplay {
  /** The systolic, diastolic and pulse texts. */
  rows: [string, string, string];
  unit: 'mmHg' | 'kPa';
}

interface MeterDisplay {
  value: string;
  unit: string;
  /** Further texts on the panel, such as a mode caption or a clock. */
  labels?: Label[];
}

interface ThermometerDisplay {
  value: string;
  caption: string;
  unitSize: number;
}

/** Draws an upper-arm blood pressure monitor, 560 by 760 units. */
export function drawMonitor(finish: Finish, { rows, unit }: MonitorDisplay): string {
  const drawCaption = (text: string, unitText: string, y: number): string =>
    drawLabel(finish, { text, x: -138, y, size: 28, anchor: 'end', color: '#fff' }) +
    drawLabel(finish, { text: unitText, x: -138, y: y + 26, size: 20, anchor: 'end', color: '#d5dfea' });
  return [
    drawBody(-340, 560, 760, 84, finish.bodyColor),
    drawPanel(-308, 500, 560, 56, finish.faceColor),
    `<g transform="translate(44)">${drawPanel(-250, 332, 466, 14, finish.panelColor)}</g>`,
    drawLabel(finish, {
      text: 'Blood Pressure Monitor',
      x: 0,
      y: -270,
      size: 22,
      anchor: 'middle',
      color: '#fff',
    }),
    drawCaption('SYS', unit, -130),
    drawCaption('DIA', unit, 20),
    drawCaption('PULSE', '/min', 152),
    drawNumber(finish, '8:05', 190, -208, 28),
    drawNumber(finish, rows[0], 192, -66, 124),
    drawNumber(finish, rows[1], 192, 82, 124),
    drawNumber(finish, rows[2], 192, 196, 84),
    `<path d="M-60 178c-46 -30 -18 -60 0 -36c18 -24 46 6 0 36z" fill="${finish.inkColor}"/>`,
    drawPanel(286, 230, 96, 48, '#2f7fc1'),
    drawLabel(finish, { text: 'START / STOP', x: 0, y: 343, size: 25, anchor: 'middle', color: '#fff' }),
    ...[-185, 185].map(
      (x) => `<circle cx="${x}" cy="326" r="32" fill="#d9dde3" stroke="#b4bac3" stroke-width="3"/>`,
    ),
  ].join('');
}

/** Draws a handheld meter, 480 by 760 units, whose panel spans x from -175 to 175 and y from -230 to 130. */
export function drawMeter(finish: Finish, { value, unit, labels = [] }: MeterDisplay): string {
  return [
    drawBody(-340, 480, 760, 150, finish.bodyColor),
    drawPanel(-280, 404, 460, 70, finish.faceColor),
    drawPanel(-230, 350, 360, 16, finish.panelColor),
    drawNumber(finish, value, 150, 20, 146),
    drawLabel(finish, { text: unit, x: 148, y: 72, size: 34, anchor: 'end' }),
    ...labels.map((label) => drawLabel(finish, label)),
    drawPanel(232, 190, 84, 42, finish.faceColor),
    drawLabel(finish, { text: 'OK', x: 0, y: 285, size: 30, anchor: 'middle', color: '#fff' }),
  ].join('');
}

/** Draws a fingertip pulse oximeter, 360 by 640 units, whose two numbers resemble a blood pressure. */
export function drawOximeter(finish: Finish, saturation: string, pulse: string): string {
  return [
    drawBody(-320, 360, 640, 130, finish.bodyColor),
    drawPanel(-240, 290, 420, 24, finish.panelColor),
    drawLabel(finish, { text: '%SpO2', x: -120, y: -196, size: 28 }),
    drawNumber(finish, saturation, 118, -62, 116),
    drawLabel(finish, { text: 'PRbpm', x: -120, y: -8, size: 28 }),
    drawNumber(finish, pulse, 118, 126, 116),
    drawPanel(216, 110, 56, 28, finish.faceColor),
  ].join('');
}

/** Draws a room thermometer, 520 by 440 units. */
export function drawThermometer(finish: Finish, { value, caption, unitSize }: ThermometerDisplay): string {
  return [
    drawBody(-220, 520, 440, 40, finish.bodyColor),
    drawPanel(-170, 440, 320, 12, finish.panelColor),
    drawNumber(finish, value, 130, 50, 146),
    drawLabel(finish, { text: '°C', x: 138, y: unitSize - 100, size: unitSize }),
    drawLabel(finish, { text: caption, x: 128, y: 104, size: 28, anchor: 'end' }),
  ].join('');
}

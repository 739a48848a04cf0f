export const SCENE_SIZE = { width: 540, height: 960 };

const { width, height } = SCENE_SIZE;
const LANE_LINE_TOPS = [440, 480, 535, 610, 710, 840];
const STRIDE_MS = 110;

function drawBackdrop(context: CanvasRenderingContext2D): void {
  const gradient = context.createLinearGradient(0, 0, 0, height);
  gradient.addColorStop(0, '#7FA3C5');
  gradient.addColorStop(0.32, '#C9D6DC');
  gradient.addColorStop(0.32, '#4C6B3B');
  gradient.addColorStop(0.43, '#5B7F45');
  gradient.addColorStop(0.43, '#A6452F');
  gradient.addColorStop(1, '#8B3523');
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);

  context.strokeStyle = '#FFFFFF99';
  context.lineWidth = 3;
  for (const top of LANE_LINE_TOPS) {
    context.stroke(new Path2D(`M 0 ${top} Q ${width / 2} ${top - 24} ${width} ${top + 14}`));
  }
}

function drawRunner(context: CanvasRenderingContext2D, timeMs: number): void {
  const swing = Math.sin(timeMs / STRIDE_MS);
  context.translate(width / 2, 540 - Math.abs(swing) * 8);
  context.strokeStyle = context.fillStyle = '#1D1A24';
  context.lineCap = context.lineJoin = 'round';
  context.lineWidth = 18;
  for (const phase of [swing, -swing]) {
    context.stroke(new Path2D(`M 0 0 l ${14 + phase * 38} 52 l ${phase * 24 - 30} 52`));
    context.stroke(new Path2D(`M 16 -76 l ${-phase * 34 - 8} 38 l 38 ${phase * 14}`));
  }
  context.lineWidth = 32;
  context.stroke(new Path2D('M 0 -6 L 16 -74'));
  context.fill(new Path2D('M 6 -116 a 20 20 0 1 0 40 0 a 20 20 0 1 0 -40 0'));
}

export function drawTrackScene(
  context: CanvasRenderingContext2D,
  timeMs: number,
  zoom: number,
): void {
  const scale = 1 + zoom * 3;
  context.setTransform(scale, 0, 0, scale, ((1 - scale) * width) / 2, ((1 - scale) * height) / 2);
  drawBackdrop(context);
  drawRunner(context, timeMs);
}

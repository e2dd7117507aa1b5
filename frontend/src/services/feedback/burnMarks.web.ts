import { boxOf, type Drawing, pathOf, PEN_COLOR, penWidthFor } from './marks';

export async function burnMarks({
  uri,
  size,
  marks,
}: Drawing): Promise<string> {
  const picture = new Image();
  picture.src = uri;
  await picture.decode();

  const canvas = Object.assign(document.createElement('canvas'), size);
  const paint = canvas.getContext('2d');
  if (!paint) throw new Error('The browser gave no canvas');
  paint.drawImage(picture, 0, 0, size.width, size.height);
  paint.strokeStyle = PEN_COLOR;
  paint.lineWidth = penWidthFor(size);
  paint.lineCap = paint.lineJoin = 'round';
  for (const mark of marks.filter(({ tool }) => tool === 'pen'))
    paint.stroke(new Path2D(pathOf(mark)));
  for (const mark of marks.filter(({ tool }) => tool === 'box')) {
    const { x, y, width, height } = boxOf(mark, size);
    paint.fillRect(x, y, width, height);
  }
  return canvas.toDataURL('image/jpeg', 0.9);
}

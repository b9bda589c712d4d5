import {getDocumentProxy, getResolvedPDFJS} from 'unpdf';

/** Positions are in points from the bottom left corner of the page. */
interface PdfImage {
  x: number;
  y: number;
  width: number;
  /** The text directly below the image. */
  caption: string;
}

const CAPTION_HEIGHT = 40;
const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];

/** Returns the images of each page. */
export async function readPdfImages(bytes: Uint8Array): Promise<PdfImage[][]> {
  const {OPS, Util} = await getResolvedPDFJS();
  const pdf = await getDocumentProxy(bytes.slice());

  async function readPage(pageNumber: number): Promise<PdfImage[]> {
    const page = await pdf.getPage(pageNumber);
    const {fnArray: operators, argsArray: operands} = await page.getOperatorList();
    const texts = (await page.getTextContent()).items.filter(item => 'str' in item);
    const images: PdfImage[] = [];
    const savedMatrices: number[][] = [];
    let matrix = IDENTITY_MATRIX;
    operators.forEach((operator, index) => {
      if (operator === OPS.save) {
        savedMatrices.push(matrix);
      } else if (operator === OPS.restore) {
        matrix = savedMatrices.pop()!;
      } else if (operator === OPS.transform) {
        matrix = Util.transform(matrix, operands[index]);
      } else if (operator === OPS.paintImageXObject) {
        // An image fills the unit square of the current matrix.
        const [width = 0, , , , x = 0, y = 0] = matrix;
        const caption = texts
          .filter(({transform: [, , , , textX]}) => textX >= x - 1 && textX < x + width)
          .filter(({transform: [, , , , , textY]}) => textY < y && textY > y - CAPTION_HEIGHT)
          .map(text => text.str)
          .join(' ');
        images.push({x, y, width, caption});
      }
    });
    return images;
  }

  return Promise.all(Array.from({length: pdf.numPages}, (_, index) => readPage(index + 1)));
}

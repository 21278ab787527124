import TextRecognition from '@react-native-ml-kit/text-recognition';

export const ocr = {
  /** Returns `{text, frame, cornerPoints}` for each line in the upright image at `fileUri`. */
  async recognizeText(fileUri) {
    const { blocks } = await TextRecognition.recognize(fileUri);
    return blocks
      .flatMap((block) => block.lines)
      .filter((line) => line.frame)
      .map(({ text, frame, cornerPoints }) => ({ text, frame, cornerPoints }));
  },
};

/** Few desktop browsers have a share sheet, so the text is saved as a file. */
export async function shareText(title: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = `${title}.txt`;
  link.click();
}

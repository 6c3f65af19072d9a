import { isConfirmationWord } from "@/lib/deletion/confirmation-word";

test.each([
  ["DELETE", "حذف"],
  ["حذف", "حذف"],
  ["\u200Fحذف ", "حذف"],
  [" Delete ", "DELETE"],
  ["удалить", "УДАЛИТЬ"],
  ["ＤＥＬＥＴＥ", "删除"],
])("accepts %j where the prompt shows %s", (typedText, translatedWord) => {
  expect(isConfirmationWord(typedText, translatedWord)).toBe(true);
});

test.each(["", "DELET", "DELETE ALL", "BORRAR"])("refuses %j in French", (typedText) => {
  expect(isConfirmationWord(typedText, "SUPPRIMER")).toBe(false);
});

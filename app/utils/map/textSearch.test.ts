import { CENTER } from '../../testing/samples';
import { textSearchOver } from './textSearch';

const search = textSearchOver(
  [
    ['견본 헬스클럽', '경기도 수원시 견본로 12'],
    ['견본 피트니스(Sample Fit)', '서울 강남구 견본길 3'],
    ['예시짐'.normalize('NFD'), '부산 해운대구 예시로 7'],
    ['A+ Gym', '강나루길 1'],
  ].map(([name, address], id) => ({ ...CENTER, id, name, address })),
);
const found = (typed) => search(typed).map(({ id }) => id);

test.each([
  ['nothing', '  ', [0, 1, 2, 3]],
  ['another case', 'SAMPLE fit', [1]],
  ['a name without its space', '견본헬스', [0]],
  ['a name with a space too many', ' 헬스  클럽 ', [0]],
  ['a town and a name, in any order', '수원 견본', [0]],
  ['decomposed Hangul', '피트니스'.normalize('NFD'), [1]],
  ['a name that was saved decomposed', '예시짐', [2]],
  ['full-width letters', 'ＧＹＭ', [3]],
  ['signs, as they are', 'a+', [3]],
  ['a whole syllable, and not its near misses', '강남', [1]],
  ['a word that runs from the name into the address', '클럽경기', []],
  ['what no center has', '.*', []],
])('it searches for %s', (_, typed, ids) => expect(found(typed)).toEqual(ids));

test.each([
  [0, 'ㅎ 헤 헬 헰 헬스 헬슼 헬스크 헬스클'],
  [0, 'ㅅ 수 숭 수우 수워 수원'],
  [1, 'ㅍ 피 핕 피트 피튼 피트니 피트닛 피트니스'],
])('center %d stays listed while a Korean keyboard shows %s', (id, steps) => {
  for (const typed of steps.split(' ')) expect(found(typed)).toContain(id);
});

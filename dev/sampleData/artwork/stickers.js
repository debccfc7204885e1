// Die-cut artwork for the sample stickers and charm.
import { addDieCutBorder, BACKGROUND_PATH, buildCircles, buildEllipse, buildStars } from './shapes'

const INK = '#33264A'
const BLUSH = '#F79AAE'

function buildSticker(backgroundColor, shapes) {
  return [
    { path: BACKGROUND_PATH, fill: backgroundColor },
    {
      path: buildStars([
        [11, 14, 5],
        [89, 11, 3.5],
        [8, 86, 3],
        [92, 90, 4],
      ]),
      fill: '#FFFFFF',
    },
    ...addDieCutBorder(shapes),
  ]
}

export const FROG_WIZARD = buildSticker('#F9CF6B', [
  { path: 'M78 80L83 44', stroke: '#8A5A3C', lineWidth: 2.6 },
  { path: buildStars([[83, 40, 8]]), fill: '#FFD84D', stroke: INK },
  {
    path: buildEllipse(28, 82, 10, 4.5) + buildEllipse(66, 82, 10, 4.5),
    fill: '#62B35F',
    stroke: INK,
  },
  {
    path: 'M23 52C19 38 37 35 40 40H54C57 35 75 38 71 52C80 62 76 84 47 84C18 84 14 62 23 52Z',
    fill: '#84CF74',
    stroke: INK,
  },
  { path: buildEllipse(47, 74, 16, 8.5), fill: '#EDF7C9' },
  { path: buildEllipse(78, 68, 4), fill: '#84CF74', stroke: INK },
  {
    path: 'M35 36C39 24 44 12 55 11C62 11 66 16 66 21C62 18 58 19 57 23L60 36Z',
    fill: '#6F52C9',
    stroke: INK,
  },
  { path: 'M27 38Q47 27 68 38Q47 46 27 38Z', fill: '#8568E0', stroke: INK },
  {
    path: buildStars([
      [47, 26, 4],
      [54, 17, 2],
    ]),
    fill: '#FFD84D',
  },
  {
    path: buildCircles([
      [31, 49, 3.6],
      [63, 49, 3.6],
    ]),
    fill: INK,
  },
  {
    path: buildCircles([
      [32, 47.8, 1.2],
      [64, 47.8, 1.2],
    ]),
    fill: '#FFFFFF',
  },
  { path: buildEllipse(28, 58, 4, 2.4) + buildEllipse(66, 58, 4, 2.4), fill: BLUSH },
  { path: 'M39 55Q47 63 55 55', stroke: INK, lineWidth: 1.6 },
])

export const SLEEPY_CAT = buildSticker('#A9B8F5', [
  { path: buildEllipse(50, 73, 38, 10), fill: '#F58FAA', stroke: INK },
  { path: 'M34 74C26 50 42 33 61 34C82 35 90 60 78 74Z', fill: '#F7A650', stroke: INK },
  { path: 'M60 36L58 44M69 38L65 46M77 44L71 50', stroke: '#D9772B', lineWidth: 2.6 },
  {
    path: 'M17 51L17 33L31 42Q37 40 43 42L56 33L56 52C62 68 50 74 37 74C22 74 11 68 17 51Z',
    fill: '#FBB868',
    stroke: INK,
  },
  { path: 'M20 39L20.5 47L26 43ZM53 39L52.5 47L47 43Z', fill: BLUSH },
  { path: 'M33 44V48M37 43V49M41 44V48', stroke: '#D9772B', lineWidth: 1.8 },
  { path: buildEllipse(37, 66, 9, 6), fill: '#FFF3DF' },
  {
    path: 'M81 62C86 80 62 83 50 79C44 76 47 70 53 71C63 73 75 72 81 62Z',
    fill: '#FBB868',
    stroke: INK,
  },
  {
    path: 'M23 57Q27 61 31 57M43 57Q47 61 51 57M33 65Q35 68 37 64Q39 68 41 65',
    stroke: INK,
    lineWidth: 1.5,
  },
  {
    path:
      buildEllipse(23, 64, 3.2, 2) +
      buildEllipse(51, 64, 3.2, 2) +
      buildEllipse(37, 62.5, 1.8, 1.2),
    fill: '#F27F98',
  },
  { path: 'M56 21H61L56 26H61M66 14H74L66 22H74', stroke: '#5B4BC4', lineWidth: 1.8 },
])

export const GHOST_BOBA = buildSticker('#F7A8C4', [
  { path: 'M54 30L58 14L68 11', stroke: '#8568E0', lineWidth: 4.5 },
  { path: 'M31 50C29 18 71 18 69 50Q78 47 77 54H23Q22 47 31 50Z', fill: '#FBFAFF', stroke: INK },
  { path: 'M27 54H73L68 84Q67 89 62 89H38Q33 89 32 84Z', fill: '#E9C39B', stroke: INK },
  { path: 'M29 58H71L70 63Q60 68 50 63T30 64Z', fill: '#FFF3DF' },
  { path: 'M26 52H74Q77 55 74 58H26Q23 55 26 52Z', fill: '#8FDCC6', stroke: INK },
  {
    path: buildCircles([
      [39, 83, 3.2],
      [47, 84, 3.2],
      [55, 83, 3.2],
      [62, 82, 3.2],
      [42, 76, 3.2],
      [51, 76, 3.2],
      [60, 74, 3.2],
    ]),
    fill: '#5A3A32',
  },
  { path: buildEllipse(42, 39, 2.2, 3.2) + buildEllipse(58, 39, 2.2, 3.2), fill: INK },
  { path: buildEllipse(37, 44, 3, 1.8) + buildEllipse(63, 44, 3, 1.8), fill: BLUSH },
  { path: 'M47 43Q50 47 53 43', stroke: INK, lineWidth: 1.5 },
])

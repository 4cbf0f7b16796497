/** A side view, nose to the right, 1000 units long with the road at y = 0. */
export interface Body {
  outline: string;
  glass: string;
  /** Where window pillars stand. The last is also the door's rear edge. */
  pillars: number[];
  /** The height of the line under the windows. */
  belt: number;
  axles: [rear: number, front: number];
  wheel: number;
  headlight: [x: number, y: number];
  /** The height of the tail, for its light and a wing. */
  deck: number;
}

export const BODIES = {
  coupe: {
    outline:
      "M30-48L14-90 20-172Q22-186 44-188L190-196Q280-268 350-276L520-278Q560-274 680-192Q860-182 960-150Q986-140 988-104L992-44Z",
    glass: "M238-194Q304-254 358-260L516-262Q550-256 644-190Z",
    pillars: [392],
    belt: 186,
    axles: [218, 796],
    wheel: 74,
    headlight: [948, 134],
    deck: 188,
  },
  fastback: {
    outline:
      "M44-62L16-104 12-178 60-176Q250-250 400-266L520-268Q548-264 632-190L940-176Q988-170 992-150L984-100 950-52 300-46Z",
    glass: "M290-196Q330-240 410-250L516-252Q540-246 598-188Z",
    pillars: [376],
    belt: 182,
    axles: [236, 812],
    wheel: 76,
    headlight: [958, 146],
    deck: 178,
  },
  teardrop: {
    outline:
      "M50-52Q18-70 20-112Q26-150 80-174Q260-286 450-290Q560-292 596-270L690-196Q800-196 900-180Q946-168 956-128Q990-112 986-78L970-46Z",
    glass: "M244-200Q340-268 456-272Q546-274 578-256L648-194Z",
    pillars: [410],
    belt: 188,
    axles: [250, 780],
    wheel: 76,
    headlight: [918, 154],
    deck: 164,
  },
  wedge: {
    outline:
      "M36-48L16-110 20-176 170-186Q330-234 450-242Q540-246 590-228L730-172Q850-164 980-98Q996-86 994-66L990-36Z",
    glass: "M330-186Q390-222 458-226Q534-230 580-214L684-170Z",
    pillars: [430],
    belt: 168,
    axles: [214, 786],
    wheel: 74,
    headlight: [924, 112],
    deck: 178,
  },
  hatch: {
    outline:
      "M96-54L76-100 88-200 176-306Q186-318 214-320L540-322Q570-320 680-216L880-192Q914-186 918-156L930-96 916-52Z",
    glass: "M170-216L226-298 536-302Q556-298 640-214Z",
    pillars: [392],
    belt: 206,
    axles: [230, 764],
    wheel: 74,
    headlight: [886, 162],
    deck: 206,
  },
  wagon: {
    outline:
      "M36-58L16-100 22-190 92-282Q100-292 124-292L580-294Q606-292 700-200L946-184Q978-180 982-156L990-96 966-52Z",
    glass: "M76-202L128-274 576-276Q594-272 662-200Z",
    pillars: [280, 460],
    belt: 192,
    axles: [226, 806],
    wheel: 70,
    headlight: [950, 154],
    deck: 192,
  },
  pickup: {
    outline:
      "M30-82L16-110 18-222 410-222 424-322Q428-336 450-336L620-336Q644-334 712-232L956-220Q982-216 984-190L990-108 970-76Z",
    glass: "M452-232L460-316 614-316Q630-312 678-232Z",
    pillars: [436],
    belt: 218,
    axles: [212, 818],
    wheel: 84,
    headlight: [954, 184],
    deck: 222,
  },
  van: {
    outline:
      "M84-60L66-110Q62-300 100-372Q116-398 170-400L780-400Q836-396 858-350L916-236Q940-160 930-100L912-58Z",
    glass: "M124-262Q128-330 148-362L790-362Q814-358 826-332L858-262Z",
    pillars: [270, 400, 530, 660],
    belt: 248,
    axles: [244, 760],
    wheel: 72,
    headlight: [900, 176],
    deck: 200,
  },
} satisfies Record<string, Body>;

export type BodyName = keyof typeof BODIES;

/** SVG paths in the units of diagramGeometry. The server's PDF has the same drawings. */
import type { DiagramArea, DiagramAssetType } from "@/lib/evidence/damage";

interface VehicleShape {
  areaPaths: Record<DiagramArea, string>;
  /** Side windows, and the ribs of a truck's bed. */
  trimPath: string;
}

export const VEHICLE_SHAPES: Record<DiagramAssetType, VehicleShape> = {
  car: {
    areaPaths: {
      "Front bumper":
        "M50 48C26 51 16 70 16 105C16 140 26 159 50 162Q42 151 40 136Q35 105 40 74Q42 59 50 48Z",
      Hood: "M40 74L110 66Q94 105 110 144L40 136Q35 105 40 74Z",
      Windshield: "M110 66L146 76Q139 105 146 134L110 144Q94 105 110 66Z",
      Roof: "M146 76H208Q212 105 208 134H146Q139 105 146 76Z",
      "Rear window": "M208 76L244 68Q256 105 244 142L208 134Q212 105 208 76Z",
      "Trunk or bed": "M244 68L306 74Q311 105 306 136L244 142Q256 105 244 68Z",
      "Rear bumper":
        "M298 48C324 50 332 68 332 105C332 142 324 160 298 162Q304 151 306 136Q311 105 306 74Q304 59 298 48Z",
      "Left front fender": "M50 162H110V144L40 136Q42 151 50 162Z",
      "Left front door": "M110 162H174V134H146L110 144Z",
      "Left rear door": "M174 162H235V140L208 134H174Z",
      "Left rear quarter": "M235 162H298Q304 151 306 136L244 142L235 140Z",
      "Right front fender": "M50 48H110V66L40 74Q42 59 50 48Z",
      "Right front door": "M110 48H174V76H146L110 66Z",
      "Right rear door": "M174 48H235V70L208 76H174Z",
      "Right rear quarter": "M235 48H298Q304 59 306 74L244 68L235 70Z",
    },
    trimPath:
      "M120 62H170V72H147ZM178 62H231V66L207 72H178ZM120 148H170V138H147ZM178 148H231V144L207 138H178Z",
  },
  truck: {
    areaPaths: {
      "Front bumper": "M38 48H30Q14 50 14 69V141Q14 160 30 162H38Z",
      Hood: "M38 68L108 63Q98 105 108 147L38 142Z",
      Windshield: "M108 63L140 72Q134 105 140 138L108 147Q98 105 108 63Z",
      Roof: "M140 72H208V138H140Q134 105 140 72Z",
      "Rear window": "M208 72L230 63V147L208 138Z",
      "Trunk or bed": "M230 63H318V147H230Z",
      "Rear bumper": "M318 48H326Q336 49 336 61V149Q336 161 326 162H318Z",
      "Left front fender": "M38 162H108V147L38 142Z",
      "Left front door": "M108 162H174V138H140L108 147Z",
      "Left rear door": "M174 162H230V147L208 138H174Z",
      "Left rear quarter": "M230 162H318V147H230Z",
      "Right front fender": "M38 48H108V63L38 68Z",
      "Right front door": "M108 48H174V72H140L108 63Z",
      "Right rear door": "M174 48H230V63L208 72H174Z",
      "Right rear quarter": "M230 48H318V63H230Z",
    },
    trimPath:
      "M118 59H170V68H141ZM178 59H224L207 68H178ZM118 151H170V142H141ZM178 151H224L207 142H178ZM239 73H309V77H239ZM239 88H309V92H239ZM239 103H309V107H239ZM239 118H309V122H239ZM239 133H309V137H239Z",
  },
};

export const GLASS_AREAS: DiagramArea[] = ["Windshield", "Rear window"];

/** Line segments, drawn with a thick round stroke. */
export const WHEELS_PATH = "M62 46H94M254 46H286M62 164H94M254 164H286";
export const MIRRORS_PATH =
  "M120 48L126 37H133L130 48ZM120 162L126 173H133L130 162Z";

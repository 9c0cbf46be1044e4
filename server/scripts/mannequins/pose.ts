import { getJointPosition, sumSkinWeights, type BodyMesh } from './body-mesh.js';
import { addVectors, mixVectors, rotateVector, subtractVectors, type Vector } from './vector.js';

interface BoneAim {
  bone: string;
  /** The descendant whose joint ends up in `direction` from the joint of `bone`. */
  endBone: string;
  /** For the figure's left side; mirrored for the right. */
  direction: Vector;
}

function listBoneAims(armAngleDegrees: number): BoneAim[] {
  const armSlope = Math.tan((armAngleDegrees * Math.PI) / 180);
  return [
    { bone: 'clavicle', endBone: 'upperarm01', direction: [1, -0.16, -0.22] },
    { bone: 'upperarm01', endBone: 'lowerarm01', direction: [armSlope, -1, 0] },
    { bone: 'lowerarm01', endBone: 'wrist', direction: [armSlope * 0.8, -1, 0.2] },
    { bone: 'wrist', endBone: 'finger3-1', direction: [armSlope * 0.4, -1, 0.15] },
    { bone: 'upperleg01', endBone: 'lowerleg01', direction: [-0.02, -1, 0.02] },
    { bone: 'lowerleg01', endBone: 'foot', direction: [-0.005, -1, -0.04] },
    { bone: 'foot', endBone: 'toe3-1', direction: [0.24, -0.62, 1] },
  ];
}

/** Linear blend skinning of one bone. Joints are vertices too, so they follow the pose. */
function aimBone(mesh: BodyMesh, aim: BoneAim, side: 'L' | 'R'): BodyMesh {
  const pivot = getJointPosition(mesh, `${aim.bone}.${side}`);
  const from = subtractVectors(getJointPosition(mesh, `${aim.endBone}.${side}`), pivot);
  const [x, y, z] = aim.direction;
  const to: Vector = [side === 'L' ? x : -x, y, z];
  const weights = sumSkinWeights(mesh, [`${aim.bone}.${side}`]);
  const vertices = mesh.vertices.map((vertex, index) => {
    const rotated = addVectors(pivot, rotateVector(subtractVectors(vertex, pivot), from, to));
    return mixVectors(vertex, rotated, weights[index]);
  });
  return { ...mesh, vertices };
}

/** Turns the mesh's rest pose into a relaxed, symmetric stance. */
export function poseStanding(mesh: BodyMesh, armAngleDegrees: number): BodyMesh {
  return listBoneAims(armAngleDegrees).reduce(
    (posed, aim) => aimBone(aimBone(posed, aim, 'L'), aim, 'R'),
    mesh,
  );
}
